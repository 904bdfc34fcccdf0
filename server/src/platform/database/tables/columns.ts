import type { ColumnType } from 'kysely';

/** Read as a value, but written as JSON text, or pg would send an array as a SQL array. */
export type Json<Value> = ColumnType<Value, string, string>;
