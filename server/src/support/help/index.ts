import {appRoute} from '#common/appRoutes';
import {withAccount} from '../../account/records/lock';
import type {Feature} from '../../platform/feature';
import {route} from '../../platform/http/route';
import {editorRoutes} from './editorRoutes';
import {libraryVersion, readLibrary, updateStarterGuides} from './library';
import {castVote, withdrawVotes} from './votes';

export const help: Feature = {
  start: updateStarterGuides,
  routes: [
    route({
      ...appRoute('GET /v1/help/version'),
      summary: "The library's version, which changes with any article",
      access: 'subscriber',
      handle: async (_, {db}) => ({version: await libraryVersion(db.read)}),
    }),
    route({
      ...appRoute('GET /v1/help/articles'),
      summary: 'The whole library, for the phone to keep',
      access: 'subscriber',
      handle: (_, services) => readLibrary(services),
    }),
    route({
      ...appRoute('PUT /v1/help/articles/:id/vote'),
      summary: 'Say whether an article helped; each account counts once',
      access: 'subscriber',
      handle: ({caller, params, body}, services) =>
        withAccount(services, caller.account.id, locked =>
          castVote(locked, params.id, body.helpful),
        ),
    }),
    ...editorRoutes,
  ],
  on: {loginRemoved: withdrawVotes},
};
