export type TeamTables = object;
