import {Linking} from 'react-native';
import provider from '../../provider.json';

/** The label has the number in it, for a tablet or computer that cannot dial. */
export const callSupport = {
  label: `Call ${provider.supportPhone}`,
  icon: 'phone' as const,
  onPress() {
    Linking.openURL(`tel:${provider.supportPhone.replace(/[^\d+]/g, '')}`).catch(() => {});
  },
};
