import type { Context } from '../db/context';
import type { Api } from '../http/api';
import type { OpenIndex } from '../articles/matchIndex/openIndex';

export function addSearchRoutes(_api: Api, _context: Context, _index: OpenIndex): void {}
