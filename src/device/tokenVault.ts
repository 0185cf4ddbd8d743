import * as Keychain from 'react-native-keychain';
import type {Tokens} from '#common/auth';

const service = 'cable-account.session';

export const tokenVault = {
  async read(): Promise<Tokens | null> {
    const entry = await Keychain.getGenericPassword({service});
    return entry ? JSON.parse(entry.password) : null;
  },
  async write(tokens: Tokens): Promise<void> {
    await Keychain.setGenericPassword(tokens.userId, JSON.stringify(tokens), {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear(): Promise<void> {
    await Keychain.resetGenericPassword({service});
  },
};
