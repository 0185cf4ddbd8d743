import {appRoute} from '#common/appRoutes';
import {withAccount} from '../../account/records/lock';
import type {Feature} from '../../platform/feature';
import {route} from '../../platform/http/route';
import {agentRoutes} from './agentRoutes';
import {deleteChats, idleChats, openChat, unseenReplies} from './chats';
import {latestWrittenChat} from './read';
import {startChatSocket} from './socket';

export const chat: Feature = {
  start: startChatSocket,
  sweeps: {idleChats, unseenReplies},
  routes: [
    route({
      ...appRoute('POST /v1/chats'),
      summary: 'Get the open chat, or a new one; then resume it on the socket at /v1/chat',
      access: 'anySubscriber',
      async handle({caller: {account}}, services) {
        await services.throttles.count(['action', `chat:${account.id}`]);
        return {conversationId: await withAccount(services, account.id, openChat)};
      },
    }),
    route({
      ...appRoute('GET /v1/chats/latest'),
      summary: 'The newest chat in which anything was written, even if it has ended',
      access: 'anySubscriber',
      handle: async ({caller}, {db}) => ({
        conversationId: (await latestWrittenChat(db.read, caller.account.id))?.id ?? null,
      }),
    }),
    ...agentRoutes,
  ],
  on: {loginRemoved: deleteChats},
};
