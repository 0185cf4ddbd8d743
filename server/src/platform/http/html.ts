import escapeHtml from 'escape-html';

class Html {
  constructor(readonly text: string) {}
}

type Part = Html | string | number | Html[];

const render = (part: Part): string =>
  [part]
    .flat()
    .map(each => (each instanceof Html ? each.text : escapeHtml(String(each))))
    .join('');

/** A template whose values stay text unless they are themselves `Html`. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(String.raw({raw: literals}, ...parts.map(render)));
}

/** A small standalone page, in the app's light or dark colours. */
export function page(title: string, body: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          :root {
            color-scheme: light dark;
            font:
              16px/1.4 system-ui,
              Roboto,
              sans-serif;
          }
          body {
            margin: 0;
            background: light-dark(#f8fafc, #0f172a);
            color: light-dark(#0f172a, #f1f5f9);
          }
          main {
            max-width: 30rem;
            margin: auto;
            padding: 16px;
          }
          h1 {
            font-size: 22px;
          }
          iframe {
            position: fixed;
            inset: 0;
            width: 100%;
            height: 100%;
            border: 0;
          }
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.text;
}
