import sanitizeHtml, {type Attributes} from 'sanitize-html';
import {readLink} from '#common/help';
import {restoreWordLists} from './wordLists';

const TAGS =
  'h2 h3 h4 p br hr ul ol li strong em u sub sup code pre blockquote a img table caption thead tbody tfoot tr th td'.split(
    ' ',
  );
const ATTRIBUTES: Record<string, string[]> = {
  a: ['href'],
  img: ['src', 'alt'],
  ol: ['start'],
  th: ['colspan', 'rowspan'],
  td: ['colspan', 'rowspan'],
};
const RENAMED: Record<string, string> = {h1: 'h2', h5: 'h4', h6: 'h4', b: 'strong', i: 'em'};
const MAX_NESTING = 40;
const IMAGE_SOURCE = /^(https:\/\/|data:image\/(png|jpeg|gif|webp);base64,)/i;

/** Google Docs says bold and italic in styles, and wraps everything in a `b` that is not bold. */
function tagFor(tag: string, {style = '', href = '', src = ''}: Attributes): string {
  if (tag === 'span') {
    return (
      (/font-weight:\s*(bold|[6-9]00)/.test(style) && 'strong') ||
      (/font-style:\s*italic/.test(style) && 'em') ||
      tag
    );
  }
  const isUnusable =
    (tag === 'b' && /font-weight:\s*normal/.test(style)) ||
    (tag === 'a' && !readLink(href)) ||
    (tag === 'img' && !IMAGE_SOURCE.test(src));
  return isUnusable ? 'span' : (RENAMED[tag] ?? tag);
}

function describeLoss(tag: string, {href, src}: Attributes): string {
  return (
    (tag === 'a' && href && `link to ${href.slice(0, 80)}`) ||
    (tag === 'img' && `image from ${src?.slice(0, 80)}`) ||
    `<${tag}>`
  );
}

/** Keeps only what is on the allow-list, and says what went. */
export function cleanHtml(html: string): {bodyHtml: string; removed: string[]} {
  const removed = new Set<string>();
  const bodyHtml = sanitizeHtml(restoreWordLists(html), {
    allowedTags: TAGS,
    allowedAttributes: ATTRIBUTES,
    allowedSchemes: ['http', 'https', 'guide', 'app'],
    allowedSchemesByTag: {img: ['https', 'data']},
    nonTextTags: ['script', 'style', 'textarea', 'option', 'title', 'xml', 'iframe', 'noscript'],
    nestingLimit: MAX_NESTING,
    transformTags: {
      '*': (tag, attribs) => {
        const tagName = tagFor(tag, attribs);
        if (!TAGS.includes(tagName)) {
          removed.add(describeLoss(tag, attribs));
        }
        Object.keys(attribs)
          .filter(name => !ATTRIBUTES[tag]?.includes(name))
          .forEach(name => removed.add(`${name} attribute`));
        return {tagName, attribs};
      },
    },
  });
  return {bodyHtml: bodyHtml.trim(), removed: [...removed].slice(0, 100)};
}
