import {stackWideTables} from '../src/screens/help/tables';

const row = (tag: string, ...cells: string[]) =>
  `<tr>${cells.map(cell => `<${tag}>${cell}</${tag}>`).join('\n')}</tr>`;
const LIGHTS = `<table><caption>Lights</caption><thead>${row('th', 'Light', 'Normal')}</thead><tbody>${row('td', 'Power', '<em>Steady</em>')}</tbody></table>`;

test('a table too wide for the screen becomes one column, with each cell named', () => {
  expect(stackWideTables(`<p>See:</p>${LIGHTS}`, 1)).toBe(
    '<p>See:</p><table><caption>Lights</caption><tr><td><div><strong>Light:</strong> Power</div><div><strong>Normal:</strong> <em>Steady</em></div></td></tr></table>',
  );
});

test('a table without headings keeps its first row', () => {
  expect(stackWideTables(`<table>${row('td', 'a', 'b')}</table>`, 1)).toContain(
    '<div>a</div><div>b</div>',
  );
});

test.each([
  ['fits', LIGHTS, 2],
  ['has merged cells', LIGHTS.replace('<td>', '<td rowspan="2">'), 1],
  ['holds another', LIGHTS.replace('Power', LIGHTS), 1],
])('a table that %s is left alone', (_, table, columns) => {
  expect(stackWideTables(table, columns)).toBe(table);
});
