import type {Feature} from '../../platform/feature';
import {offsetMinutes} from '../../platform/time';
import {type AccessTokens, createAccessTokens} from './accessTokens';
import {comingClockChanges} from './clockChanges';
import {presentAccount} from './present';

export const accountRecords: Feature = {
  services: (settings, clock) => ({accessTokens: createAccessTokens(settings.TOKEN_SECRET, clock)}),
  homeSections: {
    account: {present: (_, {account}) => presentAccount(account)},
    today: {present: (_, {today}) => today},
    utcOffsetMinutes: {present: (_, {account, now}) => offsetMinutes(now, account.timeZone)},
    clockChanges: {present: (_, {account, now}) => comingClockChanges(now, account.timeZone)},
  },
};

declare module '../../platform/services' {
  interface Services {
    accessTokens: AccessTokens;
  }
}
