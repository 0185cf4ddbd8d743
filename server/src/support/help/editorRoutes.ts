import {z} from 'zod';
import {serviceSchema} from '#common/accounts';
import {line, listOf, referenceField} from '#common/fields';
import {articleSchema} from '#common/help';
import {found, invalidField, Problem} from '../../platform/http/problem';
import {route} from '../../platform/http/route';
import {cleanHtml} from './clean';
import {readLibrary, storeArticle} from './library';
import {voteTotals} from './votes';

/** Word's markup is many times the size of its text, so more is taken than is kept. */
const MAX_PASTED = 500_000;
const MAX_KEPT = 100_000;

const articleRoute = {
  path: '/admin/v1/articles/:id',
  access: 'editor',
  params: z.object({id: referenceField}),
} as const;

const tooLarge = (limit: number, when: string) =>
  new Problem(
    413,
    'too_large',
    `bodyHtml is over ${limit} characters ${when}. Split the article, or link its pictures instead of pasting them.`,
  );

export const editorRoutes = [
  route({
    ...articleRoute,
    method: 'put',
    summary: 'Publish or change an article; the reply says what cleaning removed',
    body: z.object({
      service: serviceSchema,
      title: line(150),
      bodyHtml: z.string(),
      alsoIn: z.array(serviceSchema).max(3).default([]),
      keywords: z.array(line(80)).max(300).default([]),
    }),
    reply: articleSchema.extend({removed: z.array(z.string())}),
    async handle({params: {id}, body}, services) {
      if (body.bodyHtml.length > MAX_PASTED) {
        throw tooLarge(MAX_PASTED, 'as sent');
      }
      const {bodyHtml, removed} = cleanHtml(body.bodyHtml);
      if (bodyHtml.length > MAX_KEPT) {
        throw tooLarge(MAX_KEPT, 'once cleaned');
      }
      if (!bodyHtml) {
        throw invalidField('bodyHtml', 'Nothing is left of it after cleaning.');
      }
      await storeArticle(services, id, {...body, bodyHtml});
      const {items} = await readLibrary(services);
      return {
        ...found(
          items.find(article => article.id === id),
          'article',
        ),
        removed,
      };
    },
  }),
  route({
    ...articleRoute,
    method: 'delete',
    summary: 'Withdraw an article',
    handle: ({params}, services) => storeArticle(services, params.id, null),
  }),
  route({
    method: 'get',
    path: '/admin/v1/articles',
    summary: 'Published articles, with their totals for "Was this helpful?"',
    access: 'editor',
    reply: listOf(articleSchema.extend({helpful: z.int(), notHelpful: z.int()})),
    async handle(_, services) {
      const totals = await voteTotals(services.db.read);
      const {items} = await readLibrary(services);
      return {
        items: items.map(article => ({
          ...article,
          helpful: 0,
          notHelpful: 0,
          ...totals.get(article.id),
        })),
      };
    },
  }),
];
