import {splitGuide} from '#common/guideSteps';
import {cleanHtml} from '../../server/src/support/help/clean';

test.each([
  ['bold from Google Docs', '<h2 dir="ltr"><span style="font-weight:700">Step 1: Look</span></h2>'],
  ['only the number in bold', '<h2><b>Step 1</b>: Look</h2>'],
  ["Word's line break", '<h2>Step\n1: Look</h2>'],
  ['a no-break space', '<h2>Step&nbsp;1: Look</h2>'],
])('a heading with %s is a step', (_kind, heading) => {
  expect(splitGuide(cleanHtml(heading).bodyHtml).steps).toHaveLength(1);
});

test('a section between two steps stays with the first, and one after them closes the guide', () => {
  expect(
    splitGuide('<p>Hi</p><h2>Step 1: A</h2><h2>Warning</h2><h2>Step 2: B</h2><h2>Stuck?</h2>'),
  ).toMatchObject({
    introduction: '<p>Hi</p>',
    steps: [
      {title: 'A', html: '<h2>Warning</h2>'},
      {title: 'B', html: ''},
    ],
    closing: '<h2>Stuck?</h2>',
  });
});

const answersOf = html =>
  splitGuide(cleanHtml(`<h2>Step 1: Look</h2>${html}<h2>Step 2: B</h2>`).bodyHtml).steps[0].answers;

test.each([
  [
    'words before the link',
    '<p>Lit?</p><ul><li>Red &amp; dim: <a href="#step-2">go on</a></li></ul>',
  ],
  ['a bare link', '<p><b>Lit?</b></p><ol><li><a href="#Step-2">Red &amp; dim</a></li></ol>'],
  [
    'Google Docs markup',
    '<p dir="ltr"><span>Lit?&nbsp;</span></p><ul><li dir="ltr"><p><a href="#step-2"><span>Red &amp; dim</span></a></p></li></ul><br><p>&nbsp;</p>',
  ],
])('an answer can be written with %s', (_kind, html) => {
  expect(answersOf(html)).toEqual([{label: 'Red & dim', link: {kind: 'step', number: 2}}]);
});

test.each([
  ['follows no question', '<p>See also</p><ul><li><a href="guide:moving">Moving</a></li></ul>'],
  ['has an item with no link', '<p>Lit?</p><ul><li><a href="#fixed">Yes</a></li><li>No</li></ul>'],
])('a list that %s stays a list', (_kind, html) => {
  expect(answersOf(html)).toEqual([]);
});
