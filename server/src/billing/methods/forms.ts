import {CARD_LIMIT_MESSAGE, cardExpiry, isExpired, MAX_SAVED_CARDS} from '#common/cards';
import {DAY, MINUTE, SECOND} from '#common/dates';
import type {LockedAccount} from '../../account/records/lock';
import type {Reader} from '../../platform/db/database';
import {Problem} from '../../platform/http/problem';
import type {Services} from '../../platform/services';
import {atMostEvery, backOff, sweepDueRows} from '../../platform/sweeps/sweep';
import type {ProcessorRecord} from '../processor/cardProcessor';
import {customerIdOf, newOneTimeCustomerId} from '../processor/customers';
import {newProcessorId} from '../processor/hyperswitch';
import {withNotedAccount} from '../processor/notes/report';
import {alertRefusal} from '../processor/state';
import type {CardFormRow} from './tables';
import {acceptCard, savedMethods} from './wallet';

const FORM_LIFETIME = 30 * MINUTE;
/** A form sent in its last moment still gets time to finish. */
const FORM_GRACE = 15 * MINUTE;
const FORM_RETENTION = 7 * DAY;
const FORMS_UNAVAILABLE = 'Cards cannot be added right now. Try again soon.';

export const findForm = (db: Reader, id: string) =>
  db.selectFrom('card_forms').selectAll().where('id', '=', id).executeTakeFirst();

export const formPageUrl = ({settings}: Services, id: string) =>
  `${settings.PUBLIC_URL}/card-entry/${id}`;

export async function openForm(services: Services, accountId: string, save: boolean) {
  const {db, processor, clock, log} = services;
  const saved = await savedMethods(db.read, accountId);
  if (save && saved.filter(method => method.type === 'card').length >= MAX_SAVED_CARDS) {
    throw new Problem(409, 'card_limit', CARD_LIMIT_MESSAGE);
  }
  await services.throttles.count(['action', `card-form:${accountId}`]);
  const id = newProcessorId();
  const customerId = save ? customerIdOf(accountId) : newOneTimeCustomerId();
  const returnUrl = `${formPageUrl(services, id)}/done`;
  const link = await processor
    .createCardForm({id, customerId, returnUrl, lifetimeSeconds: FORM_LIFETIME / SECOND})
    .catch(err => {
      log.error({err}, 'the processor gave no card form');
      throw new Problem(503, 'processor_unavailable', FORMS_UNAVAILABLE);
    });
  const createdAt = clock();
  const form: CardFormRow = {
    id,
    accountId,
    customerId,
    link,
    createdAt,
    save: Number(save),
    status: 'pending',
    methodId: null,
    failureReason: null,
    checkAt: createdAt + 2 * SECOND,
  };
  await db.write(tx => tx.insertInto('card_forms').values(form).execute());
  return form;
}

const failure = (failureReason: string) => ({status: 'failed' as const, failureReason});

function isOver(form: CardFormRow, record: ProcessorRecord, now: number): boolean {
  return (
    (record.state === 'succeeded' && record.card !== null) ||
    ['declined', 'refused', 'timed_out', 'cancelled'].includes(record.state) ||
    now > form.createdAt + FORM_LIFETIME + FORM_GRACE
  );
}

async function outcomeOf(locked: LockedAccount, form: CardFormRow, record: ProcessorRecord) {
  if (record.state === 'refused') {
    await alertRefusal(locked, record.cause);
  }
  if (record.state === 'refused' || record.state === 'timed_out') {
    return failure(FORMS_UNAVAILABLE);
  }
  if (record.state !== 'succeeded' || !record.card) {
    return failure(record.state === 'declined' ? record.reason : 'The card form has expired.');
  }
  const card = await acceptCard(locked, form, record.card);
  if (isExpired(record.card, locked.today)) {
    return failure(
      `That card expired in ${cardExpiry(record.card)}. Check the date, or use another.`,
    );
  }
  return card.standing === 'retired'
    ? failure(CARD_LIMIT_MESSAGE)
    : {status: 'completed' as const, methodId: card.id};
}

/** Asks the processor about a form, since only its record proves that a card was taken. */
export async function checkForm(services: Services, form: CardFormRow): Promise<CardFormRow> {
  if (form.status !== 'pending') {
    return form;
  }
  const record = await services.processor.retrieve(form.id);
  if (!isOver(form, record, services.clock())) {
    return form;
  }
  return withNotedAccount(services, form.accountId, async locked => {
    const current = await findForm(locked.tx, form.id);
    if (current?.status !== 'pending') {
      return current ?? form;
    }
    const outcome = {...(await outcomeOf(locked, form, record)), checkAt: null};
    await locked.tx.updateTable('card_forms').set(outcome).where('id', '=', form.id).execute();
    return {...form, ...outcome};
  });
}

/** Picks up a card that was sent after the app closed, should its webhook never come. */
export const openCardForms = sweepDueRows({
  table: 'card_forms',
  dueAt: 'checkAt',
  concurrency: 8,
  async work(services, form) {
    await checkForm(services, form);
    const checkAt = backOff(services.clock(), form.createdAt, 2 * SECOND, 2 * MINUTE);
    await services.db.write(tx =>
      tx
        .updateTable('card_forms')
        .set({checkAt})
        .where('id', '=', form.id)
        .where('status', '=', 'pending')
        .execute(),
    );
  },
});

export const oldCardForms = atMostEvery(10 * MINUTE, async ({db, clock}) => {
  await db.write(tx =>
    tx
      .deleteFrom('card_forms')
      .where('createdAt', '<', clock() - FORM_RETENTION)
      .where('status', '!=', 'pending')
      .execute(),
  );
});
