// Sets up accounts, bills and cards through the real API, for every kind of test.
import {randomUUID} from 'node:crypto';
import {addDays} from '#common/dates';
import type {ForkedStack} from './forkedStack';
import {client, sender} from './http';
import {SECRETS} from './secrets';

export const PASSWORD = 'maple river lantern';
export const CARDS = {
  visa: '4242424242424242',
  mastercard: '5555555555554444',
  amex: '378282246310005',
  discover: '6011111111111117',
  declined: '4000000000000002',
  pending: '4000000000000077',
  bankCheck: '4000000000003220',
  unsavable: '4000000000000127',
};

let accountsMade = 0;
/** The mail that confirmed a subscriber's address is left out of what tests read. */
const setUpCodes = new Set<string>();

const codeIn = ({text}: {text: string}) => /^Your code is (\w+)/.exec(text)?.[1];

export function createWorld(stack: Pick<ForkedStack, 'url' | 'sandboxUrl' | 'now' | 'sweep'>) {
  const visitor = client(sender(stack.url));
  const admin = client(sender(`${stack.url}/admin/v1`, SECRETS.ADMIN_TOKEN));
  const sandbox = client(sender(stack.sandboxUrl));

  /** The date in Los Angeles, where accounts are unless a test says otherwise. */
  const today = async () =>
    new Date(await stack.now()).toLocaleDateString('sv-SE', {timeZone: 'America/Los_Angeles'});

  /** An active account that no one has registered. */
  async function account({
    accountNumber = String(849500000000 + ++accountsMade),
    ...overrides
  }: any = {}) {
    const path = `/accounts/${accountNumber}`;
    const facts = {
      name: 'Pat Example',
      status: 'active',
      serviceAddress: {line1: '12 Alder St', city: 'Los Angeles', state: 'CA', zip: '90012'},
      services: ['tv', 'internet', 'phone'],
      phoneLast4: '0142',
      ...overrides,
    };
    const {id} = await admin.put(path, facts);
    const email = `pat${Number(accountNumber) % 1e6}@example.com`;
    return {
      id,
      accountNumber,
      path,
      email,
      registration: {
        accountNumber,
        zip: facts.serviceAddress.zip,
        phoneLast4: facts.phoneLast4,
        email,
        password: PASSWORD,
      },
      update: (changes: object) => admin.put(path, Object.assign(facts, changes)),
      /** Issues or corrects a statement; by default last month's, due in 14 days. */
      async bill(totalCents: number, {periodStart, ...statement}: any = {}) {
        const start = periodStart ?? addDays(await today(), -35);
        return admin.put(`${path}/statements/${start}`, {
          periodEnd: addDays(start, 27),
          lineItems: [{label: 'Internet 500', amountCents: totalCents}],
          taxCents: 0,
          dueDate: addDays(await today(), 14),
          ...statement,
        });
      },
    };
  }

  const fillCardForm = (id: string, number = CARDS.visa, expiry = {}) =>
    sandbox.post(`/control/card-forms/${id}`, {number, expMonth: 8, expYear: 2049, ...expiry});

  /**
   * A registered account, with a client that signs in again when the clock outruns its token.
   * Its email is confirmed, unless `confirmed` is false.
   */
  async function subscriber({confirmed = true, ...overrides}: any = {}) {
    const held = await account(overrides);
    const earlierMail = (await mailbox(held.email)).length;
    let tokens = await visitor.post('/v1/registrations', held.registration);
    const api = client(async (...request) => {
      const attempt = () => sender(stack.url, tokens.accessToken)(...request);
      const reply = await attempt();
      if (reply.status !== 401) {
        return reply;
      }
      tokens = await visitor.post('/v1/sessions', {email: held.email, password: PASSWORD});
      return attempt();
    });
    if (confirmed && (await api.get('/v1/profile')).emailConfirmed === false) {
      const code = await codeSentTo(held.email, earlierMail);
      await api.post('/v1/email-confirmations', {code});
      setUpCodes.add(held.email + code);
    }
    return {
      ...held,
      ...api,
      tokens,
      balance: async () => (await admin.get(held.path)).balanceCents,
      notices: async () => (await api.get('/v1/notifications')).items,
      cards: async () => (await api.get('/v1/payment-methods')).items,
      statements: async () => (await api.get('/v1/statements')).items,
      /** Returns the card's method ID. */
      async addCard(number = CARDS.visa, {save = true, ...expiry}: any = {}) {
        const form = await api.post('/v1/card-forms', {save});
        await fillCardForm(form.id, number, expiry);
        return (await api.get(`/v1/card-forms/${form.id}`)).methodId;
      },
      pay: (amountCents: number, methodId: string, idempotencyKey = randomUUID()) =>
        api.post('/v1/payments', {amountCents, methodId, idempotencyKey}),
    };
  }

  /** A subscriber who owes $120.00 and has this card saved. */
  async function debtor(card = CARDS.visa) {
    const person = await subscriber();
    const statement = await person.bill(12000);
    return {...person, statement, methodId: await person.addCard(card)};
  }

  async function mailbox(address: string) {
    const {items} = await sandbox.get(`/control/mail?to=${encodeURIComponent(address)}`);
    return items.filter((mail: any) => !setUpCodes.has(address + codeIn(mail)));
  }

  /** What has reached this address, oldest first, after sending whatever was waiting. */
  async function mailTo(address: string) {
    await stack.sweep();
    return mailbox(address);
  }

  /** The newest code, not counting the first `skipped` mails. */
  async function codeSentTo(address: string, skipped = 0): Promise<string> {
    for (let tries = 0; tries < 200; tries += 1) {
      await stack.sweep('sendUrgentEmails');
      const code = (await mailbox(address)).slice(skipped).map(codeIn).findLast(Boolean);
      if (code) {
        return code;
      }
      await new Promise(resolve => setTimeout(resolve, 100));
    }
    throw new Error(`No code reached ${address}`);
  }

  return {
    visitor,
    admin,
    sandbox,
    today,
    account,
    subscriber,
    debtor,
    fillCardForm,
    mailTo,
    codeSentTo,
    charges: async () => (await sandbox.get('/control/charges')).items,
    chargesWill: (outcome: string) => sandbox.put('/control/charges', {outcome}),
    settleCharges: (outcome: string) => sandbox.post('/control/charges/settle', {outcome}),
  };
}

export type World = ReturnType<typeof createWorld>;
