import type { Context } from '../db/context';
import type { Api } from '../http/api';

export function addArticleAdminRoutes(_api: Api, _context: Context): void {}
