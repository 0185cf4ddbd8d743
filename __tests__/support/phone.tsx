import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, cleanup, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import provider from '../../provider.json';
import {type ForkedStack, forkStack} from '../../testing/forkedStack';
import type {StackOptions} from '../../testing/stack';
import {createWorld, PASSWORD, type World} from '../../testing/world';
import App from '../../App';
import {restoreSession} from '../../src/api/session';
import {screenNames} from '../../src/shell/domains';
import {loadScreen} from '../../src/shell/LazyScreen';
import '../../src/shell/Shell';
import {files} from './native/blobUtil';
import {entries as keychain} from './native/keychain';
import {setConnected} from './native/netinfo';
import {tray} from './native/notifyKit';
import {network} from './network';

/** One real stack for the file, and a phone with nothing on it for each test. */
export function withServer(options: StackOptions = {}) {
  const stack = {} as ForkedStack;
  const world = {} as World;

  beforeAll(async () => {
    Object.assign(stack, await forkStack({live: true, ...options}));
    Object.assign(world, createWorld(stack));
    provider.devServerUrl = stack.url;
    // Compiling a screen for the first time can outlast a test's wait for it.
    await Promise.all([import('axios'), ...screenNames.map(loadScreen)]);
  }, 600_000);
  afterEach(async () => {
    await cleanup();
    network.mend();
    network.seen = [];
    setConnected(true);
    keychain.clear();
    files.clear();
    Object.assign(tray, {shown: [], scheduled: [], launchedBy: undefined});
    await AsyncStorage.clear();
    await stack.setTime();
    await world.chargesWill('by_card');
  });
  afterAll(() => stack.stop());

  return {stack, world};
}

type Words = string | RegExp;

// A sheet or the menu comes last in the tree, and is what a finger would reach.
const control = async (name: Words, role = 'button') =>
  (await screen.findAllByRole(role, {name})).at(-1);

/** The things that a person does, by the labels that a screen reader has. */
export const phone = {
  control,
  /** Starts the app, or kills and starts it again; only what was stored survives. */
  async launch() {
    await cleanup();
    await restoreSession();
    await render(<App />);
  },
  async tap(name: Words, role = 'button') {
    await waitFor(async () => expect(await control(name, role)).toBeEnabled());
    await fireEvent.press(await control(name, role));
  },
  type: async (label: string, text: string) =>
    fireEvent.changeText(await screen.findByLabelText(label), text),
  sees: async (words: Words) => expect((await screen.findAllByText(words))[0]).toBeOnTheScreen(),
  lacks: (words: Words) => waitFor(() => expect(screen.queryAllByText(words)).toHaveLength(0)),
  cannotTap: (name: Words) => waitFor(async () => expect(await control(name)).toBeDisabled()),
  setOnline: (online: boolean) => act(async () => setConnected(online)),
  /** Lets replies land and the cache reach storage. */
  settle: (milliseconds = 500) =>
    act(() => new Promise<void>(resolve => setTimeout(resolve, milliseconds))),
  async menu(destination: string) {
    await phone.tap('Menu');
    await phone.tap(destination);
  },
  async submitLogin(email: string, password = PASSWORD) {
    await phone.type('Email', email);
    await phone.type('Password', password);
    await phone.tap('Sign in');
    await control('Menu');
  },
  async signIn({email}: {email: string}) {
    await phone.launch();
    await phone.tap('Sign in');
    await phone.submitLogin(email);
  },
  /** Waits until a restart would find these words in this query. The inbox may have them sooner. */
  hasSaved: (query: string, words: string) =>
    waitFor(async () => {
      const key = (await AsyncStorage.getAllKeys()).find(each => each.endsWith('/queries'));
      const {queries} = JSON.parse(await AsyncStorage.getItem(key)).clientState;
      expect(JSON.stringify(queries.filter(each => each.queryKey[0] === query))).toContain(words);
    }),
  /** All that the app has stored, as text. */
  stored: async () => JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys())),
};
