import {z} from 'zod';
import {librarySchema} from '../../../common/help';
import {withAccount} from '../accounts/lock';
import type {Feature} from '../feature';
import {byId} from '../http/params';
import {found} from '../http/problem';
import {route} from '../http/route';
import {editorRoutes} from './editorRoutes';
import {addStarterGuides, findArticle, libraryVersion, readLibrary} from './library';

export const help: Feature = {
  start: addStarterGuides,
  routes: [
    route({
      method: 'get',
      path: '/v1/help/version',
      summary: "The library's version, which changes with any article",
      access: 'subscriber',
      reply: librarySchema.pick({version: true}),
      handle: async (_, {db}) => ({version: await libraryVersion(db.read)}),
    }),
    route({
      method: 'get',
      path: '/v1/help/articles',
      summary: 'The whole library, for the phone to keep',
      access: 'subscriber',
      reply: librarySchema,
      handle: (_, services) => readLibrary(services),
    }),
    route({
      method: 'put',
      path: '/v1/help/articles/:id/vote',
      summary: 'Say whether an article helped; each account counts once',
      access: 'subscriber',
      params: byId,
      body: z.object({helpful: z.boolean()}),
      handle: ({caller, params: {id: articleId}, body}, services) =>
        withAccount(services, caller.account.id, async ({tx, account: {id: accountId}}) => {
          found((await findArticle(tx, articleId))?.content, 'article');
          await tx
            .deleteFrom('article_votes')
            .where('articleId', '=', articleId)
            .where('accountId', '=', accountId)
            .execute();
          await tx
            .insertInto('article_votes')
            .values({articleId, accountId, helpful: Number(body.helpful)})
            .execute();
        }),
    }),
    ...editorRoutes,
  ],
};
