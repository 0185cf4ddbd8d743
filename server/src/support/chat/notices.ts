import {type Notice, notify} from '../../account/notifications/notify';
import type {LockedAccount} from '../../account/records/lock';
import {messagesAfter} from './read';
import type {ChatRow} from './tables';

const QUOTED_CHARACTERS = 300;

const tell = (locked: LockedAccount, words: Pick<Notice, 'key' | 'title' | 'body'>) =>
  notify(locked, {
    ...words,
    type: 'account',
    link: {screen: 'Chat'},
    isEmailed: true,
    isUrgent: true,
  });

function opening(text: string): string {
  const start = [...text].slice(0, QUOTED_CHARACTERS).join('');
  return start === text ? text : `${start}…`;
}

/** Tells of the first reply that the subscriber has not seen, so a run of them is one notice. */
export async function tellOfUnseenReply(locked: LockedAccount, chat: ChatRow): Promise<void> {
  const unseen = await messagesAfter(locked.tx, chat.id, chat.seenSequence ?? 0);
  const reply = unseen.find(message => message.sender === 'agent');
  if (reply) {
    await tell(locked, {
      key: `chat:${chat.id}:${reply.sequence}`,
      title: 'An agent replied to your chat',
      body: opening(reply.text),
    });
  }
}

export const tellOfEnding = (locked: LockedAccount, chat: ChatRow) =>
  tell(locked, {
    key: `chat:${chat.id}:ended`,
    title: 'Your chat has ended',
    body: 'An agent closed it after your last message. If you still need help, write again or call us.',
  });
