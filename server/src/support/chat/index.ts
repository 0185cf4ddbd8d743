import {z} from 'zod';
import {appRoute} from '#common/appRoutes';
import {chatMessageSchema, outgoingSchema} from '#common/chat';
import {byId, line, listOf} from '#common/fields';
import {withAccount} from '../../account/records/lock';
import type {Feature} from '../../platform/feature';
import {found, Problem} from '../../platform/http/problem';
import {route} from '../../platform/http/route';
import {
  addMessage,
  deleteChats,
  endChat,
  findChat,
  idleChats,
  messagesAfter,
  openChat,
  withChat,
} from './chats';
import {startChatSocket} from './socket';

const agentChatSchema = z.object({
  id: z.string(),
  status: z.string(),
  agentName: z.string().nullable(),
  lastSequence: z.int(),
  accountNumber: z.string(),
  name: z.string(),
});

const forAgent = {access: 'agent', params: byId} as const;

export const chat: Feature = {
  start: startChatSocket,
  sweeps: {idleChats},
  routes: [
    route({
      ...appRoute('POST /v1/chats'),
      summary: 'Join the queue, or get the open chat; then resume it on the socket at /v1/chat',
      access: 'anySubscriber',
      async handle({caller: {account}}, services) {
        await services.throttles.count(['action', `chat:${account.id}`]);
        return {conversationId: await withAccount(services, account.id, openChat)};
      },
    }),
    route({
      method: 'get',
      path: '/agent/v1/chats',
      summary: 'Open chats, oldest first. Asking also tells subscribers that agents are online',
      access: 'agent',
      reply: listOf(agentChatSchema),
      async handle(_, {db, clock}) {
        await db.write(tx => tx.updateTable('agent_presence').set({seenAt: clock()}).execute());
        const items = await db.read
          .selectFrom('chats')
          .innerJoin('accounts', 'accounts.id', 'chats.accountId')
          .select([
            'chats.id',
            'chats.status',
            'agentName',
            'lastSequence',
            'accountNumber',
            'name',
          ])
          .where('chats.status', 'in', ['queued', 'active'])
          .orderBy('chats.id')
          .limit(2000)
          .execute();
        return {items};
      },
    }),
    route({
      ...forAgent,
      method: 'put',
      path: '/agent/v1/chats/:id/agent',
      summary: 'Take a queued chat',
      body: z.object({name: line(60)}),
      handle: ({params, body}, services) =>
        withChat(services, params.id, async ({tx}, {id, status, agentName}) => {
          if (status === 'ended' || (agentName ?? body.name) !== body.name) {
            throw new Problem(409, 'chat_taken', 'That chat has ended, or another agent has it.');
          }
          await tx
            .updateTable('chats')
            .set({status: 'active', agentName: body.name})
            .where('id', '=', id)
            .execute();
        }),
    }),
    route({
      ...forAgent,
      method: 'get',
      path: '/agent/v1/chats/:id/messages',
      summary: "A chat's messages, in order",
      query: z.object({after: z.coerce.number().int().min(0).default(0)}),
      reply: listOf(chatMessageSchema),
      handle: async ({params, query}, {db}) => ({
        items: await messagesAfter(
          db.read,
          found(await findChat(db.read, params.id), 'chat').id,
          query.after,
        ),
      }),
    }),
    route({
      ...forAgent,
      method: 'post',
      path: '/agent/v1/chats/:id/messages',
      summary: 'Send a message; one with the same ID is stored once',
      body: outgoingSchema,
      handle: ({params, body}, services) => addMessage(services, params.id, 'agent', body),
    }),
    route({
      ...forAgent,
      method: 'post',
      path: '/agent/v1/chats/:id/end',
      summary: 'End a chat',
      handle: ({params}, services) => endChat(services, params.id),
    }),
  ],
  on: {loginRemoved: deleteChats},
};
