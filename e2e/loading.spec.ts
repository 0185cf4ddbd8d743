import {expect, test} from './support/test';

// Names that each library uses as properties, which minifying leaves alone.
const MARKS = {
  charts: 'showHorizontalGridLines',
  html: 'enableUserAgentStyles',
  search: 'autoVacuum',
};

test('heavy libraries are fetched only when their screens are near', async ({app, world, page}) => {
  const scripts: Promise<string>[] = [];
  page.on('response', reply => reply.url().endsWith('.js') && scripts.push(reply.text()));
  async function libraries() {
    const code = (await Promise.all(scripts)).join();
    return Object.keys(MARKS).filter(name => code.includes(MARKS[name]));
  }

  await app.open('/sign-in');
  await app.sees('Forgot password');
  expect(await libraries()).toEqual([]);
  await app.submitLogin((await world.debtor()).email);
  await expect.poll(libraries).toEqual(['charts']);
  await app.menu('Help');
  await expect.poll(libraries).toEqual(['charts', 'search']);
  await app.tap(/^No Internet connection/);
  await app.sees('All of them');
  expect(await libraries()).toEqual(['charts', 'html', 'search']);
});

test('a screen whose code is slow to come says so, and then opens', async ({app, world, page}) => {
  await app.signIn(await world.subscriber());
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route('**/assets/ProfileScreen-*', route => held.then(() => route.continue()));
  await app.menu('Profile');
  await app.sees('Loading this screen');
  await expect(app.button('Back')).toBeVisible();
  release();
  await app.sees('Change password');
});

/** Comes back to a saved Home while the navigator's code is held up, and returns its release. */
async function returnWithoutShell({app, world, page}) {
  await app.signIn(await world.debtor());
  await app.sees('$120.00');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('balanceCents'));
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route('**/assets/shell-*', route => held.then(() => route.continue()));
  await page.reload({waitUntil: 'commit'});
  await expect(app.button('Pay')).toBeEnabled();
  return release;
}

const untilShellCouldBeDrawn = page =>
  page.evaluate(`import(document.querySelector('link[href*="/shell-"]').href)
    .then(() => new Promise(idle => requestIdleCallback(() => idle())))`);

test('the saved balance shows before the navigator, which then moves nothing', async ({
  app,
  world,
  page,
}) => {
  const release = await returnWithoutShell({app, world, page});
  const parts = [
    page.getByRole('heading', {level: 1}),
    page.getByText('$120.00', {exact: true}),
    ...['Pay', 'Menu', 'Contact'].map(name => app.button(name)),
  ];
  const places = () => Promise.all(parts.map(part => part.boundingBox()));
  const before = await places();
  await expect(app.button(/^Billing/)).toHaveCount(0);
  await page.evaluate(function watch() {
    window.framesWithoutBalance ??= 0;
    window.framesWithoutBalance += Number(!/balance due/i.test(document.body.innerText));
    requestAnimationFrame(watch);
  });

  release();
  await expect(app.button(/^Billing/)).toBeVisible();
  expect(await places()).toEqual(before);
  expect(await page.evaluate('framesWithoutBalance')).toBe(0);
});

test("other screens' data is fetched though Home's came first", async ({app, world, page}) => {
  const release = await returnWithoutShell({app, world, page});
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({name}) => name.endsWith('/v1/home')),
  );
  await Promise.all([page.waitForRequest(/v1\/activity/), release()]);
});

for (const [button, words] of [
  ['Pay', 'Pay with'],
  ['Menu', 'Sign out'],
]) {
  test(`a tap on ${button} before the navigator is up is followed`, async ({app, world, page}) => {
    const release = await returnWithoutShell({app, world, page});
    await app.tap(button);
    release();
    await app.sees(words);
  });

  test(`a tap on ${button} that begins as the navigator arrives is followed`, async ({
    app,
    world,
    page,
  }) => {
    const release = await returnWithoutShell({app, world, page});
    await app.button(button).hover();
    await page.mouse.down();
    release();
    await untilShellCouldBeDrawn(page);
    await page.mouse.up();
    await app.sees(words);
  });
}

test('a touch that taps nothing holds the navigator back only until it ends', async ({
  app,
  world,
  page,
}) => {
  const release = await returnWithoutShell({app, world, page});
  await app.text('$120.00').hover();
  await page.mouse.down();
  release();
  await untilShellCouldBeDrawn(page);
  await expect(app.button(/^Billing/)).toHaveCount(0);
  await page.mouse.up();
  await expect(app.button(/^Billing/)).toBeVisible();
});

test('Pay can be tapped from the first frame that shows it', async ({app, world, page}) => {
  await page.addInitScript(() =>
    new MutationObserver(() => {
      window.sawPayDisabled ||= Boolean(
        document.querySelector('[aria-label=Pay][aria-disabled=true]'),
      );
    }).observe(document, {childList: true, subtree: true}),
  );
  const release = await returnWithoutShell({app, world, page});
  expect(await page.evaluate('sawPayDisabled')).toBe(false);
  release();
});
