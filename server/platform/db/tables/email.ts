export type EmailTables = object;
