import {useOnline} from '../../api/useOnline';
import {Button} from '../basics/Button';

interface PagedList {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

export function ShowOlder({list}: {list: PagedList}) {
  const online = useOnline();
  return list.hasNextPage ? (
    <Button
      look="outline"
      label="Show older"
      busy={list.isFetchingNextPage}
      disabled={!online}
      onPress={list.fetchNextPage}
    />
  ) : null;
}
