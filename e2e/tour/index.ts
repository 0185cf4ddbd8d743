import {readdirSync} from 'node:fs';

const parts = readdirSync(__dirname).filter(file => !['index.ts', 'visit.ts'].includes(file));

/** Every screen of the demo, by route. The accessibility test and the screenshots both take it. */
export const tour = Object.assign(
  {},
  ...parts.flatMap(file => Object.values(require(`./${file}`))),
);
