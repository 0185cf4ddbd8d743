import {z} from 'zod';
import {idField, paragraphs} from './fields';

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
    /** Connected only to send what was waiting: nobody is reading. */
    away: z.boolean().optional(),
  }),
  outgoingSchema.extend({type: z.literal('message')}),
  z.object({type: z.literal('end')}),
  z.object({type: z.literal('ping')}),
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;

/** Until `joined`, `position` is the place that a first message would take. */
export type ChatProgress =
  | {type: 'queue'; position: number; joined: boolean; agentsOnline: boolean}
  | {type: 'agent_joined'; name: string; agentsOnline: boolean}
  | {type: 'ended'};

/** `pong` only ever answers `ping`, since an app that sends none would take it for progress. */
export type ServerEvent =
  | ChatProgress
  | ({type: 'message'} & ChatMessage)
  | {type: 'error'; code: string; detail: string}
  | {type: 'pong'};
