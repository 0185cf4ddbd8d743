import type {Migration} from '../platform/db/schemaBuilder';

export const nameWords: Migration = async ({db, addTable, addIndex}) => {
  await addIndex('accounts', ['contactEmail']);
  await addTable(
    'name_words',
    {word: 'word', accountId: 'id'},
    {primary: ['word', 'accountId'], indexes: [['accountId']]},
  );
  await db.deleteFrom('name_words').execute();
  for (let after: string | undefined = ''; after !== undefined;) {
    const page: {id: string; name: string}[] = await db
      .selectFrom('accounts')
      .select(['id', 'name'])
      .where('id', '>', after)
      .orderBy('id')
      .limit(200)
      .execute();
    // The rule is written out, since a migration must not change when the code does.
    const rows = page.flatMap(({id, name}) => {
      const plain = name
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\p{M}'’]/gu, '');
      return [...new Set(plain.match(/[\p{L}\p{N}]{1,32}/gu))].map(word => ({word, accountId: id}));
    });
    if (rows.length > 0) {
      await db.insertInto('name_words').values(rows).execute();
    }
    after = page.at(-1)?.id;
  }
};
