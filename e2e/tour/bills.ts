import {arrive, type Visits} from './visit';

export const bills: Visits = {
  async BillQuestion(app, look) {
    await arrive(app, '/billing', 'This statement');
    await app.tap(/^Movie rental/);
    await app.field('Your question').fill('Nobody was home that day.');
    await look('question');
    await app.tap('Back');
    await app.sees('Discard your question?');
    await look('question-discard');
    await app.tap('Cancel');
    await app.tap('Send question');
    await app.sees('Your question was sent');
    await look('question-sent');
    await app.tap('Done');
    await app.text('In review').scrollIntoViewIfNeeded();
    await look('billing-questioned');
  },

  async BillingYear(app, look) {
    await arrive(app, '/year', 'By month');
    // Last year has the fuller chart, unless all of the demo's bills fall in this one.
    for (const lastYear of (await app.page.getByRole('radio').all()).slice(1, 2)) {
      await lastYear.click();
      await app.sees(`In ${await lastYear.getAttribute('aria-label')}`);
    }
    await look('year');
    await app
      .button(/\. Billed \$/)
      .first()
      .click();
    await app.sees('This statement');
  },

  async Paperless(app, look) {
    await arrive(app, '/paperless', 'Paperless billing is off');
    await look('paperless');
    await app.check('I agree');
    await app.tap('Go paperless');
    await app.sees('Paperless billing is on');
    await look('paperless-on');
  },
};
