import {type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely, sql} from 'kysely';
import {type Engine, isRepeatedSchemaChange} from './dialects';
import type {Tables} from './tables';

const TYPES = {
  id: 'varchar(64)',
  word: 'varchar(32)',
  date: 'varchar(10)',
  key: 'varchar(255)',
  text: 'mediumtext',
  bytes: 'mediumblob',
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

const indexName = (table: string, columns: string[]) => [table, ...columns].join('_');

async function unlessRepeated(change: {execute(): Promise<unknown>}) {
  await change.execute().catch(error => {
    if (!isRepeatedSchemaChange(error)) {
      throw error;
    }
  });
}

/** Schema changes that mean the same on both databases and are safe to repeat. */
export function schemaBuilder(
  db: Kysely<Tables>,
  dialect: Pick<Engine, 'tableOptions' | 'dropIndex'>,
) {
  async function addIndex(table: string, columns: string[], {unique = false} = {}) {
    const index = db.schema.createIndex(indexName(table, columns)).on(table).columns(columns);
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
      .modifyEnd(dialect.tableOptions)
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

  const dropIndex = (table: string, columns: string[]) =>
    unlessRepeated({
      execute: () => dialect.dropIndex(table, indexName(table, columns)).execute(db),
    });

  return {db, addTable, addColumn, addIndex, dropIndex};
}

export type Migration = (schema: ReturnType<typeof schemaBuilder>) => Promise<void>;
