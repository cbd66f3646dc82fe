export type CallTables = object;
