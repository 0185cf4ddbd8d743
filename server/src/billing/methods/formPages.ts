import type {Response} from 'express';
import {byId} from '#common/fields';
import {html, page} from '../../platform/http/html';
import {found} from '../../platform/http/problem';
import {Content, route} from '../../platform/http/route';
import {findForm} from './forms';

function allowFrame(res: Response, origin: string): void {
  res.set({
    'Content-Security-Policy': `default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'; frame-src ${origin}`,
    // The processor serves its form only to a frame whose referrer it knows.
    'Referrer-Policy': 'origin',
  });
}

const donePage = page(
  'Card sent',
  html`<main>
    <h1>Your card was sent</h1>
    <p>Go back to the app to continue. You can close this window.</p>
  </main>`,
);

/** A WebView cannot add a bearer token to these, so the form's random ID is the key. */
export const formPages = [
  route({
    method: 'get',
    path: '/card-entry/:id',
    summary: "The page that frames the processor's card form",
    access: 'public',
    params: byId,
    reply: 'text/html',
    async handle({params, res}, {db}) {
      const form = await findForm(db.read, params.id);
      const {link} = found(form?.status === 'pending' ? form : null, 'card form');
      allowFrame(res, new URL(link).origin);
      const frame = html`<iframe title="Secure card form" src="${link}"></iframe>`;
      return new Content(page('Add a card', frame));
    },
  }),
  route({
    method: 'get',
    path: '/card-entry/:id/done',
    summary: 'Where the card form returns to',
    access: 'public',
    params: byId,
    reply: 'text/html',
    async handle({res}) {
      allowFrame(res, "'none'");
      return new Content(donePage);
    },
  }),
];
