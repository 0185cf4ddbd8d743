import {importer} from '../../../testing/imports';
import {pdfPages} from '../../../testing/pdfText';
import type {Stack} from '../../../testing/stack';
import type {World} from '../../../testing/world';

export const NOW = '2027-04-10T12:00:00-07:00';

/** A month of 2027, billed in advance and due on its 20th. */
export const monthly = (month: number, cents: number, changes = {}) => ({
  periodStart: `2027-0${month}-01`,
  periodEnd: `2027-0${month}-28`,
  issuedOn: `2027-0${month}-01`,
  dueDate: `2027-0${month}-20`,
  lineItems: [{label: 'Internet 500', amountCents: cents}],
  taxCents: 0,
  ...changes,
});

export function bookkeeping(stack: Stack, world: World) {
  beforeEach(() => stack.setTime(NOW));

  /** A subscriber, with the provider's ways of sending money records. */
  return async function household(opening: object | null = {asOf: '2026-12-31', balanceCents: 0}) {
    const person = await world.subscriber();
    const {path, accountNumber} = person;
    const send = async (method: string, to: string, body?: object) => {
      const reply = await world.admin.send(method, `${path}/${to}`, body);
      return {...(reply.status === 204 ? {} : reply.body), http: reply.status};
    };
    const own = async (list: string) =>
      (await world.admin.get(list)).items.filter(item => item.accountNumber === accountNumber);
    if (opening) {
      await world.admin.put(`${path}/opening-balance`, opening);
    }
    return {
      ...person,
      statement: ({periodStart, ...body}: any) => send('PUT', `statements/${periodStart}`, body),
      voidInvoice: (number: string) => send('DELETE', `invoices/${number}`),
      adjustment: (reference: string, body: object) =>
        send('PUT', `adjustments/${reference}`, body),
      payment: (reference: string, body: object) =>
        send('PUT', `outside-payments/${reference}`, body),
      reversal: (reference: string, body: object) => send('PUT', `reversals/${reference}`, body),
      undo: (reference: string) => send('DELETE', `reversals/${reference}`),
      file: (kind: string, header: string, rows: string[], query = '') =>
        importer(stack).upload(
          kind,
          `account_number,${header}\n${rows.map(row => `${accountNumber},${row}\n`).join('')}`,
          query,
        ),
      held: () => own('/held-records'),
      alerts: () => own('/alerts'),
      outOfStep: async () => (await world.admin.get(path)).outOfStepCents,
      billing: async () => (await person.get('/v1/home')).billing,
      activity: async () => (await person.get('/v1/activity')).items,
      pdfOf: async ({id}: {id: string}) =>
        pdfPages(await person.get(`/v1/statements/${id}/pdf`)).join('\n'),
    };
  };
}
