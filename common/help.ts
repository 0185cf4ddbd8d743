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
  'ConnectionCheck',
  'Outages',
  'Appointments',
  'Contact',
  'Centers',
  'AddOns',
  'Profile',
  'ChangeEmail',
  'ChangePassword',
  'DataDeletion',
  'Inbox',
  'NoticeSettings',
  'Texts',
  'Feedback',
] as const;

/** The drawings that the app carries, which an image names as `picture:NAME`. */
export const PICTURE_NAMES = [
  'modem-lights',
  'modem-ports',
  'modem-power',
  'reset-button',
  'modem-and-router',
  'router-label',
  'router-placement',
  'coax-connector',
  'splitter',
  'cable-ends',
  'phone-port',
  'remote',
  'remote-batteries',
  'tv-input',
  'box-to-tv',
] as const;
export type PictureName = (typeof PICTURE_NAMES)[number];

export const readPictureName = (text?: string) => PICTURE_NAMES.find(name => name === text);

export type ArticleLink =
  | {kind: 'step'; number: number}
  | {kind: 'fixed'}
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
  const step = /^#step-(\d{1,3})$/i.exec(href)?.[1];
  if (step) {
    return {kind: 'step', number: Number(step)};
  }
  if (href.toLowerCase() === '#fixed') {
    return {kind: 'fixed'};
  }
  if (articleId) {
    return {kind: 'guide', articleId};
  }
  return screen ? {kind: 'app', screen} : site ? {kind: 'web', url: href, site} : null;
}
