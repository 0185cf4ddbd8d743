// Prints the app's own ranking of its jobs and the starter guides for each line of a file.
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {readStarterLibrary} from '../server/src/support/help/starterLibrary';
import {buildSearch} from '../src/screens/help/search';

async function rank(file: string) {
  const articles = readStarterLibrary();
  const titleOf = new Map(articles.map(({id, title}) => [id, title]));
  const search = await buildSearch(articles);
  for (const query of readFileSync(file, 'utf8').split(/\r?\n/)) {
    if (query.trim() !== '') {
      const jobs = search.findJobs(query).map(({title}) => title);
      const guides = search.find(query).map(({id}) => titleOf.get(id));
      console.log(JSON.stringify({query, titles: [...jobs, ...guides]}));
    }
  }
}

const [name] = process.argv.slice(2);
// npm runs scripts from the package's root, and keeps the caller's folder in INIT_CWD.
const queryFile = name && path.resolve(process.env.INIT_CWD ?? '.', name);
if (queryFile && existsSync(queryFile)) {
  rank(queryFile);
} else {
  console.error(name ? `No such file: ${name}` : 'Usage: npm run -s help:rank -- FILE');
  process.exitCode = 2;
}
