import type { ColumnDefinitionBuilder } from 'kysely';

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export type Flag = 0 | 1;

export const key: Column = (column) => column.primaryKey().notNull();
export const required: Column = (column) => column.notNull();

/** The row goes when the row that it names goes. */
export function partOf(parent: `${string}.id`): Column {
  return (column) => column.notNull().references(parent).onDelete('cascade');
}
