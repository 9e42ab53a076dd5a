import type { Context } from '../db/context';
import type { Api } from '../http/api';

export function addSavedRoutes(_api: Api, _context: Context): void {}
