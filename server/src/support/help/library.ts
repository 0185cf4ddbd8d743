import {createHash} from 'node:crypto';
import type {Article, Library} from '#common/help';
import type {Reader, Tx} from '../../platform/db/database';
import {newId} from '../../platform/ids';
import {perServer, type Services, type Storage} from '../../platform/services';
import {cleanHtml} from './clean';
import {readStarterLibrary} from './starterLibrary';

type ArticleContent = Omit<Article, 'id' | 'updatedAt'>;

const serialize = ({service, alsoIn, title, keywords, bodyHtml}: ArticleContent) =>
  JSON.stringify({service, alsoIn, title, keywords, bodyHtml});

export const libraryVersion = async (db: Reader) =>
  (await db.selectFrom('help_library').select('version').executeTakeFirstOrThrow()).version;

export const findArticle = (db: Reader, id: string) =>
  db.selectFrom('articles').selectAll().where('id', '=', id).executeTakeFirst();

const lockLibrary = (tx: Tx) => tx.updateTable('help_library').set({id: 1}).execute();
const markChanged = (tx: Tx) => tx.updateTable('help_library').set({version: newId()}).execute();

/** Publishes an article, or withdraws it when `article` is null. A repeat changes nothing. */
export function storeArticle(
  {db, clock}: Storage,
  id: string,
  article: ArticleContent | null,
): Promise<void> {
  const row = {id, content: article && serialize(article), updatedAt: clock()};
  return db.write(async tx => {
    await lockLibrary(tx);
    const before = await findArticle(tx, id);
    if (before?.content !== row.content) {
      await (before
        ? tx.updateTable('articles').set(row).where('id', '=', id).execute()
        : tx.insertInto('articles').values(row).execute());
      await markChanged(tx);
    }
  });
}

const hashOf = (content: string) => createHash('sha256').update(content).digest('hex').slice(0, 16);

/** Adds and updates the starter guides, except where an editor wrote, changed or withdrew one. */
export async function updateStarterGuides({db, clock}: Storage): Promise<void> {
  const starters = readStarterLibrary().map(guide => {
    const content = serialize({...guide, ...cleanHtml(guide.bodyHtml)});
    return {id: guide.id, content, starterHash: hashOf(content), updatedAt: clock()};
  });
  await db.write(async tx => {
    await lockLibrary(tx);
    const ids = starters.map(({id}) => id);
    const rows = await tx.selectFrom('articles').selectAll().where('id', 'in', ids).execute();
    const stored = new Map(rows.map(row => [row.id, row]));
    const added = starters.filter(({id}) => !stored.has(id));
    const improved = starters.filter(starter => {
      const {content, starterHash} = stored.get(starter.id) ?? {};
      return content && content !== starter.content && hashOf(content) === starterHash;
    });
    if (added.length > 0) {
      await tx.insertInto('articles').values(added).execute();
    }
    for (const starter of improved) {
      await tx.updateTable('articles').set(starter).where('id', '=', starter.id).execute();
    }
    if (added.length + improved.length > 0) {
      await markChanged(tx);
    }
  });
}

const lastRead = perServer(() => ({library: undefined as Library | undefined}));

/** Every phone fetches the same library, so it is read again only when its version moves. */
export async function readLibrary(services: Services): Promise<Library> {
  const memory = lastRead(services);
  const version = await libraryVersion(services.db.read);
  if (memory.library?.version !== version) {
    const rows = await services.db.read.selectFrom('articles').selectAll().orderBy('id').execute();
    const items = rows.flatMap(({id, content, updatedAt}) =>
      content ? {id, ...JSON.parse(content), updatedAt: new Date(updatedAt).toISOString()} : [],
    );
    memory.library = {version, items};
  }
  return memory.library;
}
