import type {RouteName} from '../../src/navigation/routes';
import type {App} from '../support/app';

/** Stops at a state worth looking at. Its name is unique in the tour. */
export type Look = (state: string) => Promise<void>;

/** The way through one screen's states. The first look is at that screen itself. */
export type Visits = {[Name in RouteName]?: (app: App, look: Look) => Promise<void>};

/** Signs in as one of the demo's households, and opens an address that then shows these words. */
export async function arrive(app: App, path: string, words: string | RegExp, household = 'due') {
  await app.signIn({email: `${household}@example.com`});
  await app.open(path);
  await app.sees(words);
}

/** A visit to a screen that has one state. */
export const glance =
  (state: string, path: string, words: string | RegExp) => async (app: App, look: Look) => {
    await arrive(app, path, words);
    await look(state);
  };
