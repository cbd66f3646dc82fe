import type { ColumnType } from 'kysely';

/** Read as an ISO 8601 string in UTC, so rows match the API's models and compare as text. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;

/** Written as JSON text, because pg would encode a JavaScript array as a PostgreSQL array. */
export type Json<Value> = ColumnType<Value, string, string>;
