import type {Feature} from '../feature';
import {sendEmails} from './emails';
import {inboxRoutes} from './inboxRoutes';

export const notifications: Feature = {routes: inboxRoutes, sweeps: {sendEmails}};
