// Serves a JSON file of `{oid: [type, value, step?]}` to snmpd, by its pass_persist protocol.
// The file is read at every request, and a value with a step rises each time that it is served.
const {readFileSync} = require('node:fs');
const {createInterface} = require('node:readline');

const byOid = new Intl.Collator('en', {numeric: true}).compare;
let served = 0;

function answer(command, asked) {
  const values = JSON.parse(readFileSync(process.argv[2], 'utf8'));
  const oid = Object.keys(values)
    .filter(each => each.startsWith(`${process.argv[3]}.`))
    .sort(byOid)
    .find(each => (command === 'get' ? each === asked : byOid(each, asked) > 0));
  if (!oid) {
    return 'NONE';
  }
  const [type, value, step = 0] = values[oid];
  served += 1;
  return [oid, type, value + step * served].join('\n');
}

let command;
createInterface({input: process.stdin}).on('line', line => {
  if (line === 'PING') {
    process.stdout.write('PONG\n');
  } else if (line.startsWith('.')) {
    process.stdout.write(`${answer(command, line)}\n`);
  } else {
    command = line;
  }
});
