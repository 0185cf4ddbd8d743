import {useEffect} from 'react';
import type {Storage} from '../../api/storage';
import {useUserStorage} from '../../api/UserScope';
import {createConversation} from './conversation';

const conversations = new WeakMap<Storage, ReturnType<typeof createConversation>>();

export function useConversation() {
  const storage = useUserStorage();
  const conversation = conversations.get(storage) ?? createConversation(storage);
  conversations.set(storage, conversation);
  return conversation;
}

/** Sends what was left unsent, on whichever screen the subscriber is, until they sign out. */
export function ChatKeeper() {
  const conversation = useConversation();
  useEffect(() => conversation.run(), [conversation]);
  return null;
}
