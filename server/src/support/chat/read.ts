import type {ChatMessage} from '#common/chat';
import type {Reader} from '../../platform/db/database';
import type {ChatRow} from './tables';

export const findChat = (db: Reader, id: string) =>
  db.selectFrom('chats').selectAll().where('id', '=', id).executeTakeFirst();

/** Ended or not, since an agent may answer and end a chat while the subscriber is away. */
export const latestWrittenChat = (db: Reader, accountId: string) =>
  db
    .selectFrom('chats')
    .select('id')
    .where('accountId', '=', accountId)
    .where('lastSequence', '>', 0)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();

export const messagesAfter = (db: Reader, chatId: string, after: number): Promise<ChatMessage[]> =>
  db
    .selectFrom('chat_messages')
    .select(['id', 'sequence', 'sender', 'text'])
    .where('chatId', '=', chatId)
    .where('sequence', '>', after)
    .orderBy('sequence')
    .execute();

export async function awaitsAnswer(db: Reader, chat: ChatRow): Promise<boolean> {
  const [last] = await messagesAfter(db, chat.id, chat.lastSequence - 1);
  return chat.status !== 'ended' && last?.sender === 'subscriber';
}
