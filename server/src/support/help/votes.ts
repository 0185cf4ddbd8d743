import {sql} from 'kysely';
import type {LockedAccount} from '../../account/records/lock';
import type {Reader, Tx} from '../../platform/db/database';
import type {Tables} from '../../platform/db/tables';
import {found} from '../../platform/http/problem';
import {findArticle} from './library';

const countVote = (tx: Tx, {articleId, helpful}: Tables['article_votes'], step: 1 | -1) =>
  tx
    .updateTable('articles')
    .set({
      votes: sql`coalesce(votes, 0) + ${step}`,
      helpfulVotes: sql`coalesce(helpfulVotes, 0) + ${helpful ? step : 0}`,
    })
    .where('id', '=', articleId)
    .execute();

/** Takes back the account's vote on one article, or on all of them. */
export async function withdrawVotes({tx, account}: LockedAccount, articleId?: string) {
  const filter = {accountId: account.id, articleId};
  const votes = await tx
    .selectFrom('article_votes')
    .selectAll()
    .where(eb => eb.and(filter))
    .execute();
  for (const vote of votes) {
    await countVote(tx, vote, -1);
  }
  await tx
    .deleteFrom('article_votes')
    .where(eb => eb.and(filter))
    .execute();
}

export async function castVote(locked: LockedAccount, articleId: string, helpful: boolean) {
  const {tx, account} = locked;
  found((await findArticle(tx, articleId))?.content, 'article');
  await withdrawVotes(locked, articleId);
  const vote = {articleId, accountId: account.id, helpful: Number(helpful)};
  await tx.insertInto('article_votes').values(vote).execute();
  await countVote(tx, vote, 1);
}

export async function voteTotals(db: Reader) {
  const rows = await db.selectFrom('articles').select(['id', 'votes', 'helpfulVotes']).execute();
  return new Map(
    rows.map(({id, votes, helpfulVotes}) => [
      id,
      {helpful: helpfulVotes ?? 0, notHelpful: (votes ?? 0) - (helpfulVotes ?? 0)},
    ]),
  );
}
