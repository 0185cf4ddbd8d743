import {z} from 'zod';
import {idField, paragraphs} from './fields';

export const CHAT_SOCKET_PATH = '/v1/chat';

const chatTextField = paragraphs(2000).refine(text => text !== '', 'Type a message.');

export const chatMessageSchema = z.object({
  id: z.string().describe('Chosen by the sender, so that a message sent twice is stored once.'),
  sequence: z.int(),
  sender: z.enum(['subscriber', 'agent']),
  text: z.string(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const outgoingSchema = z.object({id: idField, text: chatTextField});
export type Outgoing = z.infer<typeof outgoingSchema>;

/** `resume` comes first on every connection, so that no token travels in a URL. */
export const clientEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('resume'),
    token: z.string(),
    conversationId: idField,
    after: z.int().min(0),
  }),
  outgoingSchema.extend({type: z.literal('message')}),
  z.object({type: z.literal('end')}),
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;

export type ChatProgress =
  | {type: 'queue'; position: number; agentsOnline: boolean}
  | {type: 'agent_joined'; name: string}
  | {type: 'ended'};

export type ServerEvent =
  ChatProgress | ({type: 'message'} & ChatMessage) | {type: 'error'; code: string; detail: string};
