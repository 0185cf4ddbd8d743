import type {NotificationPrefs} from '#common/notifications';
import {useOnline} from '../../api/useOnline';
import {Copy} from '../../components/basics/Copy';
import {Failure} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {Rows} from '../../components/cards/Rows';
import {Toggle} from '../../components/forms/Toggle';
import {DataScreen} from '../../components/frame/DataScreen';
import {usePrefs, useSavePrefs} from './api';

const TOGGLES: [keyof NotificationPrefs, string][] = [
  ['appointment', 'Appointments'],
  ['account', 'Account updates'],
  ['billing', 'Billing updates'],
  ['dueDate', 'Due dates'],
];

export function NoticeSettingsScreen() {
  const online = useOnline();
  const save = useSavePrefs();
  return (
    <DataScreen
      query={usePrefs()}
      what="your settings"
      title="Settings"
      subtitle="Notices on this device and by email">
      {prefs => (
        <Card>
          <Rows>
            {TOGGLES.map(([name, label]) => (
              <Toggle
                key={name}
                role="switch"
                label={label}
                checked={prefs[name]}
                disabled={!online || save.isPending}
                onChange={on => save.mutate({[name]: on})}
              />
            ))}
          </Rows>
          <Failure error={save.error} />
          <Copy kind="small">
            Your inbox always gets everything, and an outage that you watch always notifies. Changes
            to your login or your account's status are always emailed.
          </Copy>
        </Card>
      )}
    </DataScreen>
  );
}
