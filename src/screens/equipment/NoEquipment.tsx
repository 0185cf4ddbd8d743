import {EmptyView} from '../../components/states/StateViews';
import {callSupport} from '../../device/dialer';

export function NoEquipment() {
  return (
    <EmptyView
      icon="router-wireless"
      title="No equipment on this account"
      message="If you have a modem or cable box, call us to add it."
      action={callSupport}
    />
  );
}
