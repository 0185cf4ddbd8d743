import {features} from '../server/src/features';
import {gather} from '../server/src/platform/feature';
import {bundleForNode} from './bundleForNode';

const entries = {cli: 'cli/main.ts', ...gather(features, 'documents')};

bundleForNode(
  Object.entries(entries).map(([out, file]) => ({in: `server/src/${file}`, out})),
  'dist/server',
);
