// Lists the icons that the app names. The font's full list would add 0.2 MB to each bundle.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import everyGlyph from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

const LIST = 'src/components/basics/glyphs.json';

// A quoted word that only happens to be an icon's name costs a few bytes.
const quotedWords = new Set(
  readdirSync('src', {recursive: true, encoding: 'utf8'})
    .filter(file => /\.tsx?$/.test(file))
    .map(file => readFileSync(path.join('src', file), 'utf8'))
    .flatMap(source => source.match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? []),
);
const named = Object.entries(everyGlyph).filter(([name]) => quotedWords.has(name));

writeFileSync(LIST, `${JSON.stringify(Object.fromEntries(named), null, 2)}\n`);
console.log(`${LIST}: ${named.length} icons`);
