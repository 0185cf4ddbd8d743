import {Button} from '../../components/basics/Button';
import {callSupport} from '../../device/dialer';

export function StillStuck() {
  return <Button look="outline" {...callSupport} />;
}
