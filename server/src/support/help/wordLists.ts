import sanitizeHtml from 'sanitize-html';

const ITEM = /<p\b[^<>]{0,500}?mso-list([^<>]{0,500})>([^]{0,8000}?)<\/p>/gi;
const BULLET = /<!(?:--)?\[if !supportLists\](?:--)?>([^]{0,2000}?)<!(?:--)?\[endif\](?:--)?>/gi;
const NUMBERED = /^\(?(?:(\d+)|[a-z]{1,4})[.)]/i;

function readItem(style: string, inner: string) {
  const marker = sanitizeHtml(inner.match(BULLET)?.[0] ?? '', {allowedTags: []}).trim();
  const numbered = NUMBERED.exec(marker);
  return {
    level: Number(/level([1-9])/.exec(style)?.[1] ?? 1),
    tag: numbered ? 'ol' : 'ul',
    number: Number(numbered?.[1] ?? 1),
    text: inner.replace(BULLET, ''),
  };
}

/** Word pastes a list as paragraphs that each state a level and begin with a typed bullet or number. */
export function restoreWordLists(html: string): string {
  const open: {level: number; tag: string}[] = [];
  let restored = '';
  let readTo = 0;

  function closeDeeperThan(level: number): void {
    while ((open.at(-1)?.level ?? 0) > level) {
      restored += `</li></${open.pop()?.tag}>`;
    }
  }

  for (const {0: paragraph, 1: style = '', 2: inner = '', index} of html.matchAll(ITEM)) {
    const between = html.slice(readTo, index);
    readTo = index + paragraph.length;
    if (between.trim()) {
      closeDeeperThan(0);
      restored += between;
    }
    const {level, tag, number, text} = readItem(style, inner);
    closeDeeperThan(level);
    if (open.at(-1)?.level === level && open.at(-1)?.tag === tag) {
      restored += `</li><li>${text}`;
    } else {
      closeDeeperThan(level - 1);
      open.push({level, tag});
      restored += `<${tag}${number > 1 ? ` start="${number}"` : ''}><li>${text}`;
    }
  }
  closeDeeperThan(0);
  return restored + html.slice(readTo);
}
