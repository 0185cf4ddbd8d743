import {HOUR} from '#common/dates';
import {createClient} from '../server/src/sandbox/client';
import {SECRETS} from './secrets';
import type {World} from './world';

export const agentOf = (url: string) => createClient(`${url}/agent/v1`, SECRETS.AGENT_TOKEN);

export const reportOutage = (world: World, id: string, status = 'repairing', facts = {}) =>
  world.admin.put(`/outages/${id}`, {
    zip: '90012',
    service: 'internet',
    status,
    description: 'A cut cable.',
    startedAt: '2020-01-01T00:00:00Z',
    ...facts,
  });

export const addCenter = (world: World) =>
  world.admin.put('/payment-centers/one', {
    name: 'Main Street Store',
    address: '1 Main St',
    hours: 'Daily',
    methods: ['Cash'],
    lat: 34.05,
    lng: -118.25,
  });

export const offerWifi = (world: World, availableZips: string[], monthlyCents = 1000) =>
  world.admin.put('/add-ons/wifi', {
    name: 'Managed Wi-Fi',
    monthlyCents,
    terms: 'Cancel at any time.',
    availableZips,
  });

export const bookVisit = (
  world: World,
  person: {path: string},
  start: number,
  status = 'scheduled',
) =>
  world.admin.put(`${person.path}/appointments/visit`, {
    windowStart: new Date(start).toISOString(),
    windowEnd: new Date(start + 2 * HOUR).toISOString(),
    reason: 'Check the outlet',
    status,
  });
