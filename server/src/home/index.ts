import {type Home, homeSchema} from '../../../common/home';
import {presentAccount} from '../accounts/present';
import {nextAppointmentSection} from '../appointments/homeSection';
import {requireActive, subscriberFinder} from '../auth/subscriber';
import {autopaySection} from '../autopay/homeSection';
import type {Feature} from '../feature';
import {route} from '../http/route';
import {unreadSection} from '../notifications/homeSection';
import {outagesSection} from '../outages/homeSection';
import {failedPaymentSection, pendingPaymentSection} from '../payments/homeSection';
import {billingSection} from '../statements/homeSection';
import {offsetMinutes} from '../time';
import {usageSection} from '../usage/homeSection';
import type {HomeSection} from './section';

const sections: {[Name in keyof Home]: HomeSection<Home[Name]>} = {
  account: {present: (_, {account}) => presentAccount(account)},
  today: {present: (_, {today}) => today},
  utcOffsetMinutes: {present: (_, {account, now}) => offsetMinutes(now, account.timeZone)},
  billing: billingSection,
  pendingPayment: pendingPaymentSection,
  failedPayment: failedPaymentSection,
  autopay: autopaySection,
  unreadCount: unreadSection,
  nextAppointment: nextAppointmentSection,
  outages: outagesSection,
  usage: usageSection,
};

const parts = Object.entries<HomeSection<unknown>>(sections).map(([name, section]) => ({
  name,
  alias: `home_${name}`,
  ...section,
}));

const homeFinder = subscriberFinder(parts.flatMap(part => part.column?.as(part.alias) ?? []));

export const home: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/v1/home',
      summary: 'All that Home shows',
      access: 'accessToken',
      reply: homeSchema,
      async handle({caller: {sessionId}}, services) {
        const subscriber = requireActive(await homeFinder(services)(sessionId));
        const columns = subscriber.account as unknown as Record<string, string | null>;
        const reply: Record<string, unknown> = {};
        for (const {name, alias, present} of parts) {
          reply[name] = present(columns[alias] ?? null, subscriber, services.settings);
        }
        return reply as Home;
      },
    }),
  ],
};
