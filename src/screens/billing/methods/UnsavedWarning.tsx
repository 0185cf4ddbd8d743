import {type NavigationAction, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {Copy} from '../../../components/basics/Copy';
import {ConfirmSheet} from '../../../components/frame/ConfirmSheet';
import {useNav} from '../../../navigation/routes';

/** Asks before the screen is left, since account numbers are never kept as a draft. */
export function UnsavedWarning({isUnsaved}: {isUnsaved: boolean}) {
  const navigation = useNav();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isUnsaved, ({data}) => setLeaving(data.action));

  function leave(action: NavigationAction) {
    setLeaving(undefined);
    navigation.dispatch(action);
  }

  return leaving ? (
    <ConfirmSheet
      title="Leave this form?"
      confirm={{look: 'destroy', label: 'Leave', onPress: () => leave(leaving)}}
      onCancel={() => setLeaving(undefined)}>
      <Copy>What you typed will not be kept on this phone.</Copy>
    </ConfirmSheet>
  ) : null;
}
