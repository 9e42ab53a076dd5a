import type { Context } from '../db/context';
import type { Api } from '../http/api';

export function addAdminRoutes(_api: Api, _context: Context): void {}
