import type {Migration} from '../platform/db/schemaBuilder';

export const help: Migration = async ({db, addTable}) => {
  await addTable('articles', {id: 'id', content: 'text?', updatedAt: 'instant'}, {primary: ['id']});
  await addTable(
    'article_votes',
    {articleId: 'id', accountId: 'id', helpful: 'int'},
    {primary: ['articleId', 'accountId']},
  );
  await addTable('help_library', {id: 'int', version: 'id'}, {primary: ['id']});
  await db.deleteFrom('help_library').execute();
  await db.insertInto('help_library').values({id: 1, version: ''}).execute();
};
