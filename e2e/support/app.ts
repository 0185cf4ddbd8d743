import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import type {Registration} from '#common/auth';
import {PASSWORD} from '../../testing/world';

/** The things that a person does in the app, by the labels that a screen reader has. */
export function driver(page: Page, url: string) {
  const button = (name: string | RegExp) => page.getByRole('button', {name, exact: true});
  const field = (name: string) => page.getByRole('textbox', {name, exact: true});
  const announcements = page.locator('#announcements');
  const shown = page.locator('body > :not(#announcements)');
  const text = (words: string | RegExp) => shown.getByText(words).filter({visible: true}).first();
  const tap = (name: string | RegExp) => button(name).click();

  async function fillLogin(email: string, password: string) {
    await field('Email').fill(email);
    await page.getByLabel('Password', {exact: true}).fill(password);
  }

  async function submitLogin(email: string, password = PASSWORD) {
    await fillLogin(email, password);
    await tap('Sign in');
    await expect(button('Menu')).toBeVisible();
  }

  return {
    page,
    button,
    field,
    text,
    tap,
    submitLogin,
    open: (path = '/') => page.goto(url + path),
    check: (name: string | RegExp) => page.getByRole('checkbox', {name}).click(),
    sees: (words: string | RegExp) => expect(text(words)).toBeVisible(),
    /** What a screen reader is told, through the page's live region. */
    hears: (words: string | RegExp) => expect(announcements).toContainText(words),
    async signIn({email}: {email: string}) {
      await page.goto(url);
      await tap('Sign in');
      await submitLogin(email);
    },
    async submitRegistration(facts: Registration) {
      await field('Account number').fill(facts.accountNumber);
      await field('Service ZIP code').fill(facts.zip);
      await field('Last 4 digits of your phone').fill(facts.phoneLast4);
      await fillLogin(facts.email, facts.password);
      await tap('Register');
    },
    /** The three taps from Home. */
    async pay(amount: string) {
      for (const label of ['Pay', 'Review payment', `Pay ${amount}`]) {
        await tap(label);
      }
    },
    async menu(destination: string) {
      await tap('Menu');
      await page.getByRole('dialog').getByRole('button', {name: destination, exact: true}).click();
    },
    /** Taps the button that opens the processor's window, and types a card into it. */
    async enterCard(opener: string, number: string) {
      const opening = page.waitForEvent('popup');
      await tap(opener);
      const popup = await opening;
      const form = popup.frameLocator('iframe');
      await form.getByLabel('Card number').fill(number);
      await form.getByLabel('Expiry').fill('08/49');
      await form.getByLabel('Security code').fill('123');
      const closing = popup.waitForEvent('close');
      await form.getByRole('button').click();
      await closing;
    },
    /** Waits until the app's code is stored, so that it reloads offline. Needs service workers on. */
    installed: () => page.waitForFunction(() => navigator.serviceWorker.controller),
    async inBothThemes(work: (theme: string) => Promise<unknown>) {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({colorScheme});
        // The page learns of the change in one frame, and has drawn it by the next.
        await page.evaluate(
          'new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn)))',
        );
        await work(colorScheme);
      }
    },
    async isAccessible() {
      const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
      const {violations} = await new AxeBuilder({page})
        .withTags(tags)
        .exclude('iframe')
        .setLegacyMode()
        .analyze();
      expect(
        violations.flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`)),
      ).toEqual([]);
    },
  };
}

export type App = ReturnType<typeof driver>;

/** Lends a test the app, and fails it if the page threw an uncaught error meanwhile. */
export async function drive(page: Page, url: string, test: (app: App) => Promise<void>) {
  const crashes: string[] = [];
  page.on('pageerror', error => crashes.push(error.message));
  await test(driver(page, url));
  expect(crashes).toEqual([]);
}
