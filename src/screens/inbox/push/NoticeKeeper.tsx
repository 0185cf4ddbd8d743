import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useHome} from '../../../api/home';
import {useUserStorage} from '../../../api/UserScope';
import {openLink} from '../../../navigation/navigationRef';
import {createLocalGateway} from './localGateway';

export function NoticeKeeper() {
  const client = useQueryClient();
  const storage = useUserStorage();
  const hasHome = useHome().data !== undefined;
  useEffect(() => {
    if (!hasHome) {
      return undefined;
    }
    const gateway = createLocalGateway(client, storage);
    gateway.onMessage(openLink);
    gateway.register();
    return () => {
      gateway.unregister();
    };
  }, [client, storage, hasHome]);
  return null;
}
