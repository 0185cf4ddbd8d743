// The shape of mapping.yaml.
import {z} from 'zod';

function isEncoding(label: string): boolean {
  try {
    // Node cannot write big-endian text, as a rejects file would need.
    return new TextDecoder(label).encoding !== 'utf-16be';
  } catch {
    return false;
  }
}

const name = z.string().min(1).max(200);
const oneOrMore = z.preprocess(value => [value].flat(), z.array(z.string().max(200)));
const kind = name;

/** These may stand at any level, and the inner adds to the outer. */
const columnRules = z.strictObject({
  columns: z.record(z.string(), name).optional(),
  values: z.record(z.string(), z.record(z.string(), z.string())).optional(),
  constants: z.record(z.string(), z.string()).optional(),
  negate: oneOrMore.optional(),
});
export type ColumnRules = z.infer<typeof columnRules>;

const fileRules = columnRules.extend({
  encoding: z
    .string()
    .refine(isEncoding, 'Give an encoding such as utf-8, windows-1252 or utf-16le.')
    .optional(),
  dateOrder: z.enum(['month-first', 'day-first']).optional(),
});

const file = fileRules
  .extend({
    name,
    kind: kind.optional(),
    splitBy: name.optional(),
    skip: oneOrMore.optional(),
    parts: z
      .array(columnRules.extend({kind, when: oneOrMore.optional()}))
      .min(1)
      .optional(),
  })
  .refine(each => !each.kind !== !each.parts, 'Give either kind or parts.')
  .refine(
    ({splitBy, skip, parts}) =>
      splitBy ? parts?.every(part => part.when) : !skip && !parts?.some(part => part.when),
    'splitBy needs parts that each say when, and when and skip need splitBy.',
  );

export const mappingSchema = fileRules.extend({
  files: z.array(file).min(1).optional(),
  ignore: oneOrMore.default([]),
});
export type MappingInput = z.infer<typeof mappingSchema>;
