import {z} from 'zod';
import {librarySchema} from '../../../common/help';
import {withAccount} from '../accounts/lock';
import type {Feature} from '../feature';
import {byId} from '../http/params';
import {route} from '../http/route';
import {editorRoutes} from './editorRoutes';
import {addStarterGuides, libraryVersion, readLibrary} from './library';
import {castVote} from './votes';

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
      handle: ({caller, params, body}, services) =>
        withAccount(services, caller.account.id, locked =>
          castVote(locked, params.id, body.helpful),
        ),
    }),
    ...editorRoutes,
  ],
};
