import {
  focusManager,
  type QueryClient,
  QueryClientProvider,
  useIsRestoring,
} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {createContext, type ReactNode, useContext, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {createQueryClient, persistenceIn} from './queryCache';
import {type Storage, storageOf} from './storage';

const UserStorage = createContext<Storage>(storageOf('nobody'));

/** What the phone keeps for the signed-in user. It is wiped when they sign out. */
export const useUserStorage = () => useContext(UserStorage);

function AfterRestoring({children}: {children: ReactNode}) {
  return useIsRestoring() ? null : children;
}

interface UserScopeProps {
  userId?: string;
  /** Reads more of what the phone keeps, before anything is drawn. */
  onRestored(client: QueryClient, storage: Storage): Promise<void>;
  children: ReactNode;
}

/** Gives one user, or a guest, a cache of their own. Mount it with a key for each. */
export function UserScope({userId, onRestored, children}: UserScopeProps) {
  const [client] = useState(createQueryClient);
  const [storage] = useState(() => (userId ? storageOf(userId) : undefined));
  const [persistence] = useState(() => storage && persistenceIn(storage));

  useEffect(() => {
    const watching = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => watching.remove();
  }, []);

  return storage && persistence ? (
    <PersistQueryClientProvider
      client={client}
      persistOptions={persistence}
      onSuccess={() => onRestored(client, storage)}>
      <UserStorage value={storage}>
        <AfterRestoring>{children}</AfterRestoring>
      </UserStorage>
    </PersistQueryClientProvider>
  ) : (
    <QueryClientProvider client={client}>{children}</QueryClientProvider>
  );
}
