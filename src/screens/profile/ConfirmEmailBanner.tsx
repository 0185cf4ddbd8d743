import {useQuery} from '@tanstack/react-query';
import {MINUTE} from '#common/dates';
import {Callout} from '../../components/cards/Callout';
import {useNav} from '../../navigation/routes';
import {profileQuery} from './api';

export function ConfirmEmailBanner() {
  const navigation = useNav();
  // Home stays mounted under every screen, and this seldom changes.
  const profile = useQuery({...profileQuery, staleTime: 10 * MINUTE}).data;
  return profile?.emailConfirmed === false ? (
    <Callout
      tone="info"
      icon="email-outline"
      title="Confirm your email"
      message={`So that bills and receipts can go to ${profile.email}.`}
      onPress={() => navigation.navigate('ConfirmEmail')}
    />
  ) : null;
}
