import {z} from 'zod';
import {serviceSchema} from './accounts';

export const articleSchema = z.object({
  id: z.string(),
  service: serviceSchema,
  alsoIn: z.array(serviceSchema).describe('Other groups that it is listed under.'),
  title: z.string(),
  keywords: z.array(z.string()),
  bodyHtml: z.string(),
  updatedAt: z.string(),
});
export type Article = z.infer<typeof articleSchema>;

export const librarySchema = z.object({version: z.string(), items: z.array(articleSchema)});
export type Library = z.infer<typeof librarySchema>;

/** The screens that an `app:` link may name. None of them takes a parameter. */
export const LINKABLE_SCREENS = [
  'Billing',
  'Pay',
  'PaymentMethods',
  'Activity',
  'Usage',
  'Equipment',
  'Outages',
  'Appointments',
  'Contact',
  'Centers',
  'AddOns',
] as const;

type ArticleLink =
  | {kind: 'guide'; articleId: string}
  | {kind: 'app'; screen: (typeof LINKABLE_SCREENS)[number]}
  | {kind: 'web'; url: string; site: string};

/** The site of an http or https address, read as a browser would; null for anything else. */
export const siteOf = (url: string): string | null =>
  /^https?:\/\/(?:[^/\\?#]*@)?([^/\\?#:@\s]+)/i.exec(url)?.[1]?.toLowerCase() ?? null;

export function readLink(href: string): ArticleLink | null {
  const articleId = /^guide:([\w.:-]+)$/.exec(href)?.[1];
  const screen = LINKABLE_SCREENS.find(name => href === `app:${name}`);
  const site = siteOf(href);
  if (articleId) {
    return {kind: 'guide', articleId};
  }
  return screen ? {kind: 'app', screen} : site ? {kind: 'web', url: href, site} : null;
}
