import provider from '../../../../provider.json';
import {html} from '../http/html';
import type {Settings} from '../settings';
import type {EmailRow} from './queue';

const {brand} = provider.colors;

// Mail programs drop style sheets, so every style is inline.
const STYLES = {
  page: 'max-width:560px;margin:auto;font:16px/1.5 Helvetica,Arial,sans-serif',
  banner: `padding:16px;border-radius:12px;background:${brand};color:#fff;font-weight:bold`,
  button: `display:inline-block;padding:12px 20px;border-radius:12px;background:${brand};color:#fff;text-decoration:none`,
};
const FOOTER = `Questions? Call ${provider.supportPhone}.`;

const htmlPart = ({subject, body}: EmailRow, link: string) =>
  html`<!doctype html>
    <html lang="en">
      <body>
        <div style="${STYLES.page}">
          <p style="${STYLES.banner}">${provider.name}</p>
          <h1 style="font-size:20px">${subject}</h1>
          ${body.split('\n\n').map(paragraph => html`<p>${paragraph}</p>`)}
          <p><a href="${link}" style="${STYLES.button}">Open your account</a></p>
          <p style="font-size:14px">${FOOTER}</p>
        </div>
      </body>
    </html>`.text;

export function compose({PUBLIC_URL, MAIL_FROM}: Settings, email: EmailRow) {
  const host = new URL(PUBLIC_URL).hostname;
  const link = `${PUBLIC_URL}/${email.path ?? ''}`;
  return {
    from: {name: provider.name, address: MAIL_FROM ?? `no-reply@${host}`},
    to: email.recipient,
    subject: email.subject,
    text: `${email.body}\n\n${link}\n\n${provider.name}\n${FOOTER}\n`,
    html: htmlPart(email, link),
    headers: {'Auto-Submitted': 'auto-generated'},
    // A kill between sending and deleting sends it again; mail programs fold the two by ID.
    messageId: `<${email.id}@${host}>`,
  };
}
