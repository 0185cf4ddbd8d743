const partsOf = (html: string, tag: string) =>
  [...html.matchAll(new RegExp(`<(${tag})\\b[^>]*>([^]*?)</\\1>`, 'g'))].map(
    ([, name, inner = '']) => ({name, inner}),
  );

function stack(table: string, mostColumns: number): string {
  const rows = partsOf(table, 'tr').map(row => partsOf(row.inner, 'th|td'));
  const isPlainGrid = !/<table[^]*<table|(col|row)span=/.test(table);
  if (!isPlainGrid || rows.every(row => row.length <= mostColumns)) {
    return table;
  }
  const hasHeadings = rows.length > 1 && rows[0]?.every(cell => cell.name === 'th');
  const headings = hasHeadings ? rows.shift() : undefined;
  const lineOf = ({inner}: {inner: string}, column: number) => {
    const heading = headings?.[column]?.inner;
    return `<div>${heading ? `<strong>${heading}:</strong> ` : ''}${inner}</div>`;
  };
  const stacked = rows.map(row => `<tr><td>${row.map(lineOf).join('')}</td></tr>`);
  const caption = /<caption[^]*?<\/caption>/.exec(table)?.[0] ?? '';
  return `<table>${caption}${stacked.join('')}</table>`;
}

/** Folds each table with too many columns into one column, naming every cell by its heading. */
export const stackWideTables = (html: string, mostColumns: number) =>
  html.replace(/<table[^]*?<\/table>/g, table => stack(table, mostColumns));
