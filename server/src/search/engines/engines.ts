import type { Engine } from '../../db/store';
import { postgresEngine } from './postgresEngine';
import { sqliteEngine } from './sqliteEngine';
import type { TextEngine } from './textEngine';

export const ENGINES: Record<Engine, TextEngine> = {
  sqlite: sqliteEngine,
  postgres: postgresEngine,
};
