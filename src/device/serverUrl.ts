import provider from '../../provider.json';

export const serverUrl = (): string => (__DEV__ ? provider.devServerUrl : provider.serverUrl);
