import {cleanHtml} from '../../server/src/support/help/clean';
import {splitGuide} from '../../src/screens/help/steps';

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
  ).toEqual({
    steps: ['<h2>Step 1: A</h2><h2>Warning</h2>', '<h2>Step 2: B</h2>'],
    closing: '<h2>Stuck?</h2>',
  });
});
