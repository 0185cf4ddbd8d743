import {
  type ColumnDefinitionBuilder,
  type CreateTableBuilder,
  type Kysely,
  type RawBuilder,
  sql,
} from 'kysely';
import {isRepeatedSchemaChange} from './dialects';
import type {Tables} from './tables';

const TYPES = {
  id: 'varchar(64)',
  word: 'varchar(32)',
  date: 'varchar(10)',
  key: 'varchar(255)',
  text: 'mediumtext',
  int: 'integer',
  bigint: 'bigint',
  cents: 'bigint',
  instant: 'bigint',
};

/** A column's type; a trailing `?` allows null. */
type ColumnType = keyof typeof TYPES | `${keyof typeof TYPES}?`;

interface TableKeys<Column> {
  primary: Column[];
  unique?: Column[][];
  indexes?: Column[][];
}

function describeColumn(type: ColumnType) {
  const sqlType = sql.raw(TYPES[type.replace('?', '') as keyof typeof TYPES]);
  const constrain = (column: ColumnDefinitionBuilder) =>
    type.endsWith('?') ? column : column.notNull();
  return [sqlType, constrain] as const;
}

async function unlessRepeated(change: {execute(): Promise<void>}) {
  await change.execute().catch(error => {
    if (!isRepeatedSchemaChange(error)) {
      throw error;
    }
  });
}

/** Schema changes that mean the same on both databases and are safe to repeat. */
export function schemaBuilder(db: Kysely<Tables>, tableOptions: RawBuilder<unknown>) {
  async function addIndex(table: string, columns: string[], {unique = false} = {}) {
    const index = db.schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns);
    await unlessRepeated(unique ? index.unique() : index);
  }

  async function addTable<Column extends string>(
    table: string,
    columns: Record<Column, ColumnType>,
    keys: TableKeys<NoInfer<Column>>,
  ) {
    await Object.entries<ColumnType>(columns)
      .reduce(
        (builder, [name, type]) => builder.addColumn(name, ...describeColumn(type)),
        db.schema.createTable(table).ifNotExists() as CreateTableBuilder<string, string>,
      )
      .addPrimaryKeyConstraint(`${table}_primary`, keys.primary)
      .modifyEnd(tableOptions)
      .execute();
    for (const unique of keys.unique ?? []) {
      await addIndex(table, unique, {unique: true});
    }
    for (const indexed of keys.indexes ?? []) {
      await addIndex(table, indexed);
    }
  }

  async function addColumn(table: string, name: string, type: ColumnType & `${string}?`) {
    await unlessRepeated(db.schema.alterTable(table).addColumn(name, ...describeColumn(type)));
  }

  return {db, addTable, addColumn, addIndex};
}

export type Migration = (schema: ReturnType<typeof schemaBuilder>) => Promise<void>;
