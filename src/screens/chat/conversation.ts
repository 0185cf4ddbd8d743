import {focusManager, onlineManager} from '@tanstack/react-query';
import type {ChatMessage, ChatProgress, Outgoing, ServerEvent} from '#common/chat';
import {api} from '../../api/client';
import type {Storage} from '../../api/storage';
import {reportError} from '../../device/crashReports';
import {keepConnected} from './connection';

const OUTBOX = 'chatOutbox';

interface Outbox {
  conversationId?: string;
  /** Sent by the subscriber, but not yet stored by the server. */
  unsent: Outgoing[];
}

export interface Thread extends Outbox {
  messages: ChatMessage[];
  progress?: ChatProgress;
  connected: boolean;
}

type Purpose = 'reading' | 'sending' | undefined;

/**
 * One user's chat. It is connected only while it is on screen or has something to send,
 * which is how the server knows when a reply needs a notice.
 */
export function createConversation(storage: Storage) {
  let thread: Thread = {messages: [], unsent: [], connected: false};
  let connection: ReturnType<typeof keepConnected> | undefined;
  let purpose: Purpose;
  let isRunning = false;
  let screens = 0;
  const watchers = new Set<() => void>();

  function update(changes: Partial<Thread>): void {
    thread = {...thread, ...changes};
    if ('unsent' in changes || 'conversationId' in changes) {
      const {conversationId, unsent} = thread;
      storage.write(OUTBOX, {conversationId, unsent}).catch(reportError);
    }
    watchers.forEach(watcher => watcher());
  }

  const post = (message: Outgoing) => connection?.emit({type: 'message', ...message});

  async function findChat(): Promise<string> {
    const latest = await api('GET /v1/chats/latest');
    // An unsent message may have arrived after all, so it is looked for in its own chat first.
    const {conversationId} = thread.unsent.length > 0 ? thread : latest;
    return conversationId ?? (await api('POST /v1/chats')).conversationId;
  }

  function resume(conversationId: string) {
    if (conversationId !== thread.conversationId) {
      update({conversationId, messages: []});
    }
    return {after: thread.messages.length, away: purpose === 'sending'};
  }

  function onProgress(progress: ChatProgress): void {
    // The first progress follows the replay, which has cleared whatever did arrive.
    if (!thread.connected && progress.type !== 'ended') {
      thread.unsent.forEach(post);
    }
    update({progress, connected: true});
  }

  function onEvent(event: ServerEvent): void {
    if (event.type === 'message') {
      if (event.sequence > thread.messages.length) {
        const unsent = thread.unsent.filter(each => each.id !== event.id);
        update({messages: [...thread.messages, event], unsent});
      }
    } else if (event.type === 'error') {
      if (event.code === 'not_found') {
        onProgress({type: 'ended'});
      } else if (event.code === 'chat_closed') {
        connection?.emit({type: 'end'});
      }
    } else if (event.type !== 'pong') {
      onProgress(event);
    }
    adjust();
  }

  function connectFor(wanted: Purpose): void {
    if (wanted !== purpose) {
      purpose = wanted;
      connection?.close();
      const onDrop = () => update({connected: false});
      connection = wanted && keepConnected({findChat, resume, onEvent, onDrop});
      onDrop();
    }
  }

  function adjust(): void {
    const hasUnsent = thread.unsent.length > 0;
    if (hasUnsent && thread.progress?.type === 'ended') {
      connectFor(undefined);
      update({conversationId: undefined, messages: [], progress: undefined});
    }
    if (!isRunning || !onlineManager.isOnline() || thread.progress?.type === 'ended') {
      connectFor(undefined);
    } else if (screens > 0 && focusManager.isFocused()) {
      connectFor('reading');
    } else {
      connectFor(hasUnsent ? 'sending' : undefined);
    }
  }

  const restored = storage
    .read<Outbox>(OUTBOX)
    .then(saved => saved?.unsent.length && update(saved))
    .catch(reportError);
  const onceRestored = (change: () => unknown) => {
    restored.then(change).then(adjust);
  };

  return {
    current: () => thread,
    subscribe(watcher: () => void) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    /** Lets it connect, until the returned function is called. */
    run() {
      const stops = [onlineManager.subscribe(adjust), focusManager.subscribe(adjust)];
      onceRestored(() => (isRunning = true));
      return () => {
        stops.forEach(stop => stop());
        onceRestored(() => (isRunning = false));
      };
    },
    /** Counts it as on screen, until the returned function is called. */
    show() {
      screens += 1;
      // Another phone may have started a chat since this one ended.
      onceRestored(() => connection || update({progress: undefined}));
      return () => onceRestored(() => (screens -= 1));
    },
    send: (message: Outgoing) =>
      onceRestored(() => {
        update({unsent: [...thread.unsent, message]});
        if (thread.connected) {
          post(message);
        }
      }),
    end: () => connection?.emit({type: 'end'}),
  };
}
