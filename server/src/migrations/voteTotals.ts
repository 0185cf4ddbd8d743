import {sql} from 'kysely';
import type {Migration} from '../platform/db/schemaBuilder';

export const voteTotals: Migration = async ({db, addColumn, addIndex}) => {
  await addIndex('article_votes', ['accountId']);
  await addColumn('articles', 'votes', 'int?');
  await addColumn('articles', 'helpfulVotes', 'int?');
  await db
    .updateTable('articles')
    .set({
      votes: sql`(select count(*) from article_votes where articleId = articles.id)`,
      helpfulVotes: sql`(select sum(helpful) from article_votes where articleId = articles.id)`,
    })
    .execute();
};
