import {createHash} from 'node:crypto';
import {z} from 'zod';
import {version} from '../../package.json';
import {routes} from '../../server/src/features';
import {CACHE_VERSION} from '../../src/api/cacheVersion';

/** Each release adds its line, which the first test prints. */
const RELEASES = {
  '0.1.0': {cacheVersion: 1, replies: 'fdd09be8ff15'},
  '0.2.0': {cacheVersion: 2, replies: 'aea28bbb2e76'},
};

const shapes = routes
  .filter(({path}) => path.startsWith('/v1/'))
  .flatMap(({method, path, reply}) =>
    reply instanceof z.ZodType
      ? JSON.stringify([method, path, z.toJSONSchema(reply, {metadata: z.registry()})])
      : [],
  );
const replies = createHash('sha256').update(shapes.sort().join()).digest('hex').slice(0, 12);

test('this release has its line', () => {
  const line = `'${version}': {cacheVersion: ${CACHE_VERSION}, replies: '${replies}'},`;
  expect(version in RELEASES ? '' : line).toBe('');
});

test('CACHE_VERSION has risen past every release whose replies had another shape', () => {
  const clashes = Object.entries(RELEASES).filter(
    ([, release]) => release.replies !== replies && release.cacheVersion >= CACHE_VERSION,
  );
  expect({replies, clashes}).toEqual({replies, clashes: []});
});
