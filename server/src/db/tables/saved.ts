export interface SavedTables {}
