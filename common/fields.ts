import {z} from 'zod';
import {characterCount} from './words';

/** A line of text from a person or the provider's systems. */
export const line = (max: number) =>
  z
    .string('Enter some text.')
    .trim()
    .min(1, 'Enter some text.')
    .refine(text => characterCount(text) <= max, `Use at most ${max} characters.`)
    // eslint-disable-next-line no-control-regex
    .refine(text => !/[\u0000-\u001f\u007f]/.test(text), 'Keep this to one line of plain text.');

/** Free text, which may be empty and may have line breaks. */
export const paragraphs = (max: number) =>
  z
    .string('Enter some text.')
    .trim()
    .refine(text => characterCount(text) <= max, `Use at most ${max} characters.`);

/** Digits as people type them, with spaces or dashes between. */
export const digits = (pattern: RegExp, message: string) =>
  z
    .string(message)
    .overwrite(text => text.replace(/[\s\u2010-\u2015-]/g, ''))
    .regex(pattern, message);

export const accountNumberField = digits(/^\d{9,12}$/, 'Enter the 9 to 12 digit account number.');

export const zipField = digits(/^\d{5}(\d{4})?$/, 'Enter a 5-digit ZIP code.').overwrite(zip =>
  zip.slice(0, 5),
);

export const phoneLast4Field = digits(/^\d{4}$/, 'Enter the last 4 digits of the phone number.');

const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';
export const emailField = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

const DATE_MESSAGE = 'Give a real date between 1990 and 2099, as YYYY-MM-DD.';
export const dateField = z.iso
  .date({error: DATE_MESSAGE, abort: true})
  .refine(date => date >= '1990' && date < '2100', {error: DATE_MESSAGE, abort: true});

export const instantField = z.iso.datetime({
  offset: true,
  error: 'Give a time with its offset, such as 2027-01-20T09:30:00-08:00.',
});

const MAX_CENTS = 100_000_000;
export const centsField = z
  .int('Give a whole number of cents.')
  .min(-MAX_CENTS, 'The amount is beyond $1,000,000.')
  .max(MAX_CENTS, 'The amount is beyond $1,000,000.');

export const idField = z.string().min(1).max(64);

/** An ID that the provider's own system chose. */
export const referenceField = z
  .string()
  .regex(/^[\w.:-]{1,64}$/, 'Use 1 to 64 letters, digits, dots, colons, dashes or underscores.');

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({items: z.array(item)});

/** A list that goes on: send `next` back as `before` for older items. */
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  listOf(item).extend({next: z.string().nullable()});

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const byId = z.object({id: idField});
