import {expect, test} from './support/test';

test.use({viewport: {width: 320, height: 568}});

test("a mail's link leads to its screen, through Sign in", async ({app, world}) => {
  const {email} = await world.debtor();
  await expect.poll(async () => (await world.mailTo(email)).length).toBe(1);
  await app.page.setContent((await world.mailTo(email))[0].html);
  await app.page.getByRole('link', {name: 'Open your account'}).click();
  await app.tap('Sign in');
  await app.submitLogin(email);
  await app.sees('Internet 500');
  await expect(app.page).toHaveURL(/\/statements\//);
});

test('Sign out is in view on a small phone, and a restored account gets Home', async ({
  app,
  world,
}) => {
  const person = await world.debtor();
  const seesSignOut = () => expect(app.button('Sign out').last()).toBeInViewport({ratio: 1});
  await app.signIn(person);
  await app.tap('Menu');
  await seesSignOut();
  await app.tap('Profile');
  await app.sees('Change email');
  await seesSignOut();
  await person.update({status: 'suspended'});
  await app.page.reload();
  await app.tap('Check again');
  await app.sees('It is still suspended');
  await seesSignOut();
  await person.update({status: 'active'});
  await app.tap('Check again');
  await app.sees('Hi, Pat');
});

test('a reset through an unconfirmed email asks for the facts on the bill', async ({
  app,
  world,
}) => {
  const {email, registration} = await world.subscriber({confirmed: false});
  await world.codeSentTo(email);
  await app.open('/sign-in');
  await app.field('Email').fill(email);
  await app.tap('Forgot password');
  await app.tap('Email me a code');
  await app.field('Code').fill(await world.codeSentTo(email, 1));
  await app.field('New password').fill('a brand new phrase');
  await app.tap('Save and sign in');
  await app.hears('One more step');
  await app.isAccessible();
  await app.field('Account number').fill(registration.accountNumber);
  await app.field('Service ZIP code').fill(registration.zip);
  await app.field('Last 4 digits of your phone').fill(registration.phoneLast4);
  await app.tap('Save and sign in');
  await app.sees('Hi, Pat');
});
