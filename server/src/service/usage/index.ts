import {appRoute} from '#common/appRoutes';
import {dateField} from '#common/fields';
import {withAccountNumber} from '../../account/records/lock';
import {byAccountNumber} from '../../account/records/params';
import type {Feature} from '../../platform/feature';
import {route} from '../../platform/http/route';
import {cycleInputSchema} from './cycleInput';
import {cyclesImport} from './cyclesImport';
import {usageSection} from './homeSection';
import {putCycle} from './putCycle';
import {putReadings} from './putReadings';
import {readCycle, readUsage} from './read';
import {readingsImport} from './readingsImport';
import {readingsInputSchema, requireSound} from './readingsInput';

export const usage: Feature = {
  routes: [
    route({
      ...appRoute('GET /v1/usage'),
      summary: "This cycle's use, its forecast and the cycles before",
      access: 'subscriber',
      handle: ({caller}, {db}) => readUsage(db.read, caller),
    }),
    route({
      ...appRoute('GET /v1/usage/cycles/:id'),
      summary: 'One cycle, day by day; its ID is its first date',
      access: 'subscriber',
      handle: ({caller, params}, {db}) => readCycle(db.read, caller, params.id),
    }),
    route({
      method: 'put',
      path: '/admin/v1/accounts/:number/cycles/:cycleStart',
      summary: 'Create or replace a usage cycle and its plan',
      access: 'admin',
      params: byAccountNumber.extend({cycleStart: dateField}),
      body: cycleInputSchema,
      handle: ({params, body}, services) =>
        withAccountNumber(services, params.number, locked =>
          putCycle(locked, params.cycleStart, body),
        ),
    }),
    route({
      method: 'put',
      path: '/admin/v1/accounts/:number/usage',
      summary: 'Record daily readings; a day sent again is replaced',
      access: 'admin',
      params: byAccountNumber,
      body: readingsInputSchema,
      handle: ({params, body}, services) =>
        withAccountNumber(services, params.number, locked =>
          putReadings(locked, [requireSound({...body, locked})]),
        ),
    }),
  ],
  imports: {cycles: cyclesImport, usage: readingsImport},
  homeSections: {usage: usageSection},
};
