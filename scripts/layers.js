// The order of the folders, which the linter holds. Each list runs from the lowest up, and a
// folder imports only from earlier rows. Names that share a row do not import each other.
const {readdirSync} = require('node:fs');
const path = require('node:path');

const ORDER = {
  '.': ['common', ['src', 'server']],
  'server/src': [
    'platform',
    'migrations',
    'account',
    ['billing', 'service', 'support'],
    ['provider', 'overview'],
    'features.ts',
    'storage.ts',
    'server.ts',
    'sandbox',
    'cli',
  ],
  'server/src/account': ['records', 'notifications', 'login', 'administration'],
  'server/src/billing': ['books', 'processor', 'methods', 'payments', 'bank', 'automatic'],
  'server/src/billing/books': ['ledger', 'statements', ['questions', 'years', 'paperless']],
  'server/src/billing/automatic': ['collecting', ['scheduled', 'autopay']],
  'server/src/service': ['usage', 'outages', 'equipment', 'appointments', 'addOns'],
  'server/src/support': ['help', 'chat', 'contact', 'centers'],
  'server/src/provider': ['loading', 'exports', 'lookup', 'operation'],
  src: ['device', 'api', 'theme', 'components', 'navigation', 'screens', 'shell'],
  'src/screens': [
    ['access', 'outages', 'chat'],
    ['billing', 'usage', 'appointments', 'addOns', 'centers', 'contact', 'inbox', 'help'],
    ['equipment', 'profile', 'home'],
  ],
};

function zonesOf([parent, order]) {
  const rows = order.map(row => [row].flat());
  const strays = readdirSync(path.join(__dirname, '..', parent)).filter(
    name => !name.startsWith('.') && !rows.flat().includes(name),
  );
  if (parent !== '.' && strays.length > 0) {
    throw new Error(`Give ${parent}/${strays[0]} its place in scripts/layers.js.`);
  }
  return rows.flatMap((row, at) =>
    row.flatMap(name => {
      const notBelow = rows
        .slice(at)
        .flat()
        .filter(other => other !== name);
      const from = notBelow.map(other => `${parent}/${other}`);
      const message = `${name} imports only what is below it in scripts/layers.js.`;
      return from.length > 0 ? {target: `${parent}/${name}`, from, message} : [];
    }),
  );
}

const GENERAL = ['dates', 'fields', 'money', 'problem', 'scrub', 'words', 'remembering'];

exports.zones = [
  ...Object.entries(ORDER).flatMap(zonesOf),
  {
    target: 'server/src/platform',
    from: 'common',
    except: GENERAL.map(name => `./${name}.ts`),
    message: 'The platform knows no feature.',
  },
];
