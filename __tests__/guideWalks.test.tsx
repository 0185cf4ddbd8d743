import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {phone, withServer} from './support/phone';

const {world} = withServer();

async function signIn() {
  await phone.signIn(await world.subscriber());
  await waitFor(async () => expect(await phone.stored()).toContain('no-internet'));
}

async function openGuide(title: string) {
  await phone.menu('Help');
  await phone.type('Search', title);
  await phone.tap(new RegExp(`^${title}\\.`));
}

async function answer(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    await phone.tap(label);
  }
}

const publish = (id: string, title: string, bodyHtml: string) =>
  world.admin.put(`/articles/${id}`, {service: 'phone', title, bodyHtml});

test('answers choose the way, Previous retraces it offline, and chat is given what was found', async () => {
  await signIn();
  await openGuide('No Internet connection');
  await answer('All of them', /^No, or/);
  await phone.setOnline(false);
  await answer('None, they are steady');
  await phone.sees('Restart the router');
  await answer('Previous step');
  expect(await screen.findByLabelText(/^A modem's lights/)).toBeOnTheScreen();
  await answer('They are all dark', 'It stays dark');
  await phone.sees('Chat needs a connection');
  await phone.sees(/^Call /);
  await phone.setOnline(true);
  await phone.tap('Chat with an agent');
  const {value} = (await screen.findByDisplayValue(/^I followed “No Internet connection”/)).props;
  expect(value).toContain('Which light is dark or blinking? They are all dark');
  expect(value).toContain('Check the power. What happens now? It stays dark');
  expect(value).not.toContain('steady');
});

test('what was tried in one guide reaches the agent through the next', async () => {
  await signIn();
  await openGuide('Black screen or frozen picture');
  await answer(/No Input/, 'The box stays dark', 'The box stays dark');
  await phone.sees(/Press Guide on the cable remote[^]*Check the box's power/);
});

test('it reaches the agent through an article without steps too', async () => {
  await signIn();
  await openGuide('Slow Internet');
  await answer('Only far from the router');
  await fireEvent.press(await screen.findByText('contact us'), {});
  await phone.sees(/Only far from the router[^]*Weak Wi-Fi/);
});

test.each([
  ['a fix', 'It works now', 'That fixed it'],
  ['its end', 'Next step', 'An agent can take it from here'],
])(
  'a guide followed to %s keeps its warning in view, and reopens from the top',
  async (_, last, ending) => {
    await publish(
      'zebra',
      'Zebra',
      '<p>911 is off meanwhile.</p><h2>Step 1: A</h2><h2>Step 2: B</h2>',
    );
    await signIn();
    await openGuide('Zebra');
    for (const label of ['Go one step at a time', 'Next step', last]) {
      await phone.tap(label);
      await phone.sees('911 is off meanwhile.');
    }
    await phone.sees(ending);
    await answer('Back', /^Zebra\./, 'Go one step at a time');
    await phone.sees('Step 1 of 2');
  },
);

test('No dial tone warns of 911 at every step, and starts afresh once finished', async () => {
  await signIn();
  await openGuide('No dial tone');
  for (const label of ['No', 'No', 'Yes']) {
    await phone.tap(label);
    await phone.sees(/call 911 from a mobile phone/);
  }
  await phone.launch();
  await openGuide('No dial tone');
  await phone.sees('Is your Internet working?');
});

test('a guide that is rewritten midway starts from the top', async () => {
  await publish('yak', 'Yak', '<h2>Step 1: A</h2><h2>Step 2: B</h2>');
  await signIn();
  await openGuide('Yak');
  await answer('Go one step at a time', 'Next step');
  await publish('yak', 'Yak', '<h2>Step 1: New</h2><h2>Step 2: A</h2><h2>Step 3: B</h2>');
  await phone.launch();
  await openGuide('Yak');
  await phone.sees('Step 1: New');
});
