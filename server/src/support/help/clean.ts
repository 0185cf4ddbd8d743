import sanitizeHtml, {type Attributes, type Tag} from 'sanitize-html';
import {splitGuide} from '#common/guideSteps';
import {readLink, readPictureName} from '#common/help';
import {restoreWordLists} from './wordLists';

const TAGS =
  'h2 h3 h4 p br hr ul ol li strong em u sub sup code pre blockquote a img figure table caption thead tbody tfoot tr th td'.split(
    ' ',
  );
const ATTRIBUTES: Record<string, string[]> = {
  a: ['href'],
  img: ['src', 'alt'],
  figure: ['data-picture'],
  ol: ['start'],
  th: ['colspan', 'rowspan'],
  td: ['colspan', 'rowspan'],
};
const RENAMED: Record<string, string> = {h1: 'h2', h5: 'h4', h6: 'h4', b: 'strong', i: 'em'};
const MAX_NESTING = 40;
// Editors put an image in a paragraph, where HTML allows no figure.
const WRAPPED_DRAWING = /<p>(<figure [^<]*<\/figure>)<\/p>/g;
const IMAGE_SOURCE = /^(https:\/\/|data:image\/(png|jpeg|gif|webp);base64,)/i;

/** Google Docs says bold and italic in styles, and wraps everything in a `b` that is not bold. */
function tagFor(tag: string, attributes: Attributes): string {
  const {style = '', href = '', src = ''} = attributes;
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
    (tag === 'figure' && !readPictureName(attributes['data-picture'])) ||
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

/** A drawing is stored around its alt text, which an app that lacks the drawing shows instead. */
function asDrawing(tagName: string, attribs: Attributes): Tag {
  const name = readPictureName(/^picture:(.*)/.exec(attribs.src ?? '')?.[1]);
  return name && attribs.alt?.trim()
    ? {tagName: 'figure', attribs: {'data-picture': name}, text: attribs.alt}
    : {tagName, attribs};
}

function unlinkMissingSteps(html: string, removed: Set<string>): string {
  const numbers = new Set(splitGuide(html).steps.map(step => step.number));
  return html.replace(/<a href="(#[^"]*)">([^]*?)<\/a>/g, (anchor, href: string, words: string) => {
    const link = readLink(href);
    if (link?.kind === 'step' ? numbers.has(link.number) : numbers.size > 0) {
      return anchor;
    }
    removed.add(describeLoss('a', {href}));
    return words;
  });
}

/** Keeps only what is on the allow-list, and says what went. */
export function cleanHtml(html: string): {bodyHtml: string; removed: string[]} {
  const removed = new Set<string>();
  const allowed = sanitizeHtml(restoreWordLists(html), {
    allowedTags: TAGS,
    allowedAttributes: ATTRIBUTES,
    allowedSchemes: ['http', 'https', 'guide', 'app'],
    allowedSchemesByTag: {img: ['https', 'data']},
    nonTextTags: ['script', 'style', 'textarea', 'option', 'title', 'xml', 'iframe', 'noscript'],
    nestingLimit: MAX_NESTING,
    transformTags: {
      img: asDrawing,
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
  const bodyHtml = unlinkMissingSteps(allowed.replace(WRAPPED_DRAWING, '$1').trim(), removed);
  return {bodyHtml, removed: [...removed].slice(0, 100)};
}
