import {View} from 'react-native';
import {formatDateTime} from '#common/dates';
import type {Notification} from '#common/notifications';
import {useHome} from '../../api/home';
import {useOnline} from '../../api/useOnline';
import {Copy} from '../../components/basics/Copy';
import {Column, Line} from '../../components/basics/Layout';
import {Tappable} from '../../components/basics/Tappable';
import {Failure} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {DataScreen} from '../../components/frame/DataScreen';
import {ShowOlder} from '../../components/states/ShowOlder';
import {EmptyView} from '../../components/states/StateViews';
import {openLink} from '../../navigation/navigationRef';
import type {RouteProps} from '../../navigation/routes';
import {useInbox, useMarkRead, useMarkReadThrough} from './api';
import {useInboxStyles} from './styles';

function NoticeCard({notice}: {notice: Notification}) {
  const styles = useInboxStyles();
  const markRead = useMarkRead();
  const {id, title, body, read, link} = notice;
  const time = formatDateTime(notice.createdAt);

  function open() {
    if (!read) {
      markRead.mutate(id);
    }
    if (link) {
      openLink(link);
    }
  }

  return (
    <Tappable label={`${read ? '' : 'Unread. '}${title}. ${body} ${time}`} onPress={open}>
      <Card style={!read && styles.unread}>
        <Line>
          <Column grow gap="xs">
            <Copy kind="strong">{title}</Copy>
            <Copy kind="small" ink="body">
              {body}
            </Copy>
            <Copy kind="small">{time}</Copy>
          </Column>
          {!read && <View style={styles.dot} />}
        </Line>
      </Card>
    </Tappable>
  );
}

export function InboxScreen({navigation}: RouteProps<'Inbox'>) {
  const query = useInbox();
  const online = useOnline();
  const markAll = useMarkReadThrough();
  const unreadCount = useHome().data?.unreadCount ?? 0;
  const newest = query.data?.[0];
  return (
    <DataScreen
      query={query}
      what="your notifications"
      title="Notifications"
      subtitle={unreadCount > 0 ? `${unreadCount} unread` : 'Nothing unread'}
      actions={[
        {
          label: 'Settings',
          icon: 'cog-outline',
          onPress: () => navigation.navigate('NoticeSettings'),
        },
        newest &&
          unreadCount > 0 && {
            label: 'Mark all read',
            icon: 'check-all',
            disabled: !online,
            busy: markAll.isPending,
            onPress: () => markAll.mutate(newest.id),
          },
      ]}>
      {notices => (
        <>
          <Failure error={markAll.error} />
          {notices.length === 0 && (
            <EmptyView
              icon="bell-outline"
              title="No notifications"
              message="New statements, payment results and reminders will show here."
            />
          )}
          {notices.map(notice => (
            <NoticeCard key={notice.id} notice={notice} />
          ))}
          <ShowOlder list={query} />
        </>
      )}
    </DataScreen>
  );
}
