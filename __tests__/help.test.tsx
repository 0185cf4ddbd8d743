import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {LINKABLE_SCREENS} from '#common/help';
import {screenNames} from '../src/shell/domains';
import {network} from './support/network';
import {phone, withServer} from './support/phone';

const {world} = withServer();

async function signInAndKeepLibrary() {
  await phone.signIn(await world.subscriber());
  await waitFor(async () => expect(await phone.stored()).toContain('no-internet'));
}

async function openGuide(query: string, title: RegExp) {
  await phone.menu('Help');
  await phone.type('Search', query);
  await phone.tap(title);
}

test('every screen that a guide may link to exists', () => {
  expect(screenNames).toEqual(expect.arrayContaining([...LINKABLE_SCREENS]));
});

test('offline, a guide is found and followed by steps, shows an outage first, and keeps its place', async () => {
  await world.admin.put('/outages/cut', {
    zip: '90012',
    service: 'internet',
    status: 'repairing',
    description: 'Cut.',
    startedAt: '2020-01-01T00:00:00Z',
  });
  await signInAndKeepLibrary();
  await phone.settle();
  await phone.setOnline(false);
  await phone.launch();
  await openGuide('internet is dwon', /^No Internet connection/);
  await phone.sees(/These steps may not help/);
  await phone.tap('All of them');
  await phone.sees('Check for an outage');
  await phone.setOnline(true);
  await phone.launch();
  await openGuide('no internet', /^No Internet connection/);
  await phone.sees('Check for an outage');
  await phone.tap('Show the whole guide');
  await phone.tap('Yes');
  await phone.sees('Thank you for telling us');
  expect(network.count(/GET \/v1\/help\/articles/)).toBe(1);
});

test('rich text keeps its bold and lists, and links open screens and an in-app browser', async () => {
  const bodyHtml =
    '<ul><li><strong>Heavy</strong></li></ul><p><a href="app:Usage">the meter</a> <a href="https://bank.example@docs.example/a">a page</a></p>';
  await world.admin.put('/articles/zebra', {service: 'tv', title: 'Zebra stripes', bodyHtml});
  await signInAndKeepLibrary();
  await openGuide('zebra', /^Zebra stripes/);
  expect(await screen.findByText('Heavy')).toHaveStyle({fontWeight: 'bold'});
  await fireEvent.press(screen.getByText('a page'), {});
  await phone.sees('docs.example');
  const allows = (await screen.findByLabelText('Outside page')).props.onShouldStartLoadWithRequest;
  expect(['http://a.example', 'intent://a', 'file:///a'].map(url => allows({url}))).toEqual([
    true,
    false,
    false,
  ]);
  await phone.tap('Back');
  await fireEvent.press(await screen.findByText('the meter'), {});
  await phone.sees('No cycle covers today');
});

test('the search opens a job of the app, and points past a filter that hides the answer', async () => {
  await signInAndKeepLibrary();
  await openGuide('change my email', /^Change your email\. Do it/);
  await phone.sees('Email me a code');
  await phone.tap('Back');
  await fireEvent.press(await screen.findByRole('radio', {name: 'TV'}));
  await phone.type('Search', 'no dial tone');
  await phone.tap('The best answer is under Phone. No dial tone');
  await phone.sees('Is your Internet working?');
});
