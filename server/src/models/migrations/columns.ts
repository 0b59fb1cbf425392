import type { ColumnDefinitionBuilder } from 'kysely';

type Column = ColumnDefinitionBuilder;

export const required = (column: Column) => column.notNull();

export const primary = (column: Column) => column.primaryKey().notNull();

/** A required reference whose row goes when its parent does. */
export const ownedBy = (parent: `${string}.${string}`) => (column: Column) =>
  column.notNull().references(parent).onDelete('cascade');
