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

/** Adds each starter guide whose ID has never been used, so no editor's work is overwritten. */
export async function addStarterGuides({db, clock}: Storage): Promise<void> {
  const starters = readStarterLibrary();
  await db.write(async tx => {
    await lockLibrary(tx);
    const used = new Set(
      (await tx.selectFrom('articles').select('id').execute()).map(row => row.id),
    );
    const rows = starters
      .filter(guide => !used.has(guide.id))
      .map(guide => ({
        id: guide.id,
        content: serialize({...guide, ...cleanHtml(guide.bodyHtml)}),
        updatedAt: clock(),
      }));
    if (rows.length > 0) {
      await tx.insertInto('articles').values(rows).execute();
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
