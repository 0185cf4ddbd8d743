import {z} from 'zod';
import {line, zipField} from './fields';

export const placeSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Place = z.infer<typeof placeSchema>;

export const centerFactsSchema = placeSchema.extend({
  name: line(120),
  address: line(200),
  hours: line(200),
  methods: z.array(line(40)).min(1).max(10),
});

export const centerSchema = centerFactsSchema.extend({id: z.string(), distanceMiles: z.number()});

const degrees = (limit: number) => z.coerce.number().min(-limit).max(limit).optional();
export const centerSearchSchema = z.object({
  zip: zipField.optional(),
  lat: degrees(90),
  lng: degrees(180),
});
