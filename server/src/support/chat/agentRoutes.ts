import {z} from 'zod';
import {chatMessageSchema, outgoingSchema} from '#common/chat';
import {byId, idField, line, listOf, pageOf} from '#common/fields';
import {found} from '../../platform/http/problem';
import {route} from '../../platform/http/route';
import {addMessage, endChat, takeChat} from './chats';
import {isPresent} from './presence';
import {findChat, messagesAfter} from './read';

const MAX_LISTED = 2000;

const agentChatSchema = z.object({
  id: z.string(),
  status: z.string(),
  agentName: z.string().nullable(),
  lastSequence: z.int(),
  accountNumber: z.string(),
  name: z.string(),
  present: z.boolean().describe('The subscriber has the chat on screen. Take these first.'),
});

const forAgent = {access: 'agent', params: byId} as const;

export const agentRoutes = [
  route({
    method: 'get',
    path: '/agent/v1/chats',
    summary: 'Open chats, oldest first. Asking also tells subscribers that agents are online',
    access: 'agent',
    query: z.object({
      after: idField.optional().describe('The `next` of the page before.'),
      limit: z.coerce.number().int().min(1).max(MAX_LISTED).default(MAX_LISTED),
    }),
    reply: pageOf(agentChatSchema),
    async handle({query: {after = '', limit}}, {db, clock}) {
      await db.write(tx => tx.updateTable('agent_presence').set({seenAt: clock()}).execute());
      const rows = await db.read
        .selectFrom('chats')
        .innerJoin('accounts', 'accounts.id', 'chats.accountId')
        .selectAll('chats')
        .select(['accountNumber', 'name'])
        .where('ticket', '>', after)
        .orderBy('ticket')
        .limit(limit + 1)
        .execute();
      const page = rows.slice(0, limit);
      return {
        items: page.map(row => agentChatSchema.parse({...row, present: isPresent(row, clock())})),
        next: rows.length > limit ? page.at(-1)!.ticket : null,
      };
    },
  }),
  route({
    ...forAgent,
    method: 'put',
    path: '/agent/v1/chats/:id/agent',
    summary: 'Take a queued chat',
    body: z.object({name: line(60)}),
    handle: ({params, body}, services) => takeChat(services, params.id, body.name),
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
    handle: ({params}, services) => endChat(services, params.id, 'agent'),
  }),
];
