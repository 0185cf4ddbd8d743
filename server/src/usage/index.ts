import {z} from 'zod';
import {dateField} from '../../../common/fields';
import {cycleDetailSchema, usageSchema} from '../../../common/usage';
import {withAccountNumber} from '../accounts/lock';
import type {Feature} from '../feature';
import {byAccountNumber} from '../http/params';
import {route} from '../http/route';
import {cycleInputSchema, putCycle} from './putCycle';
import {putReadings} from './putReadings';
import {readCycle, readUsage} from './read';
import {readingsInputSchema, requireSound} from './readingsInput';

export const usage: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/v1/usage',
      summary: "This cycle's use, its forecast and the cycles before",
      access: 'subscriber',
      reply: usageSchema,
      handle: ({caller}, {db}) => readUsage(db.read, caller),
    }),
    route({
      method: 'get',
      path: '/v1/usage/cycles/:id',
      summary: 'One cycle, day by day; its ID is its first date',
      access: 'subscriber',
      params: z.object({id: dateField}),
      reply: cycleDetailSchema,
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
          putReadings(locked.tx, [requireSound({...body, locked})]),
        ),
    }),
  ],
};
