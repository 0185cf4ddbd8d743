// Turns a folder's mapping.yaml into the layout of each of its files.
import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {parseDocument} from 'yaml';
import {money} from '../../../platform/csv/cells';
import {columnName} from '../../../platform/csv/columns';
import type {ImportKind} from '../../../platform/csv/kind';
import type {Layout, Part} from '../../../platform/csv/layout';
import {OperatorError} from '../../../platform/settings';
import {type ColumnRules, type MappingInput, mappingSchema} from './mappingSchema';
import {REJECTS_FOLDER} from './rejects';

const MAPPING_FILE = 'mapping.yaml';

export type MappedKind = ImportKind & Part & {kindName: string};

export interface FileRule extends Layout<MappedKind> {
  pattern: RegExp;
}

export interface Mapping {
  files: FileRule[];
  ignore: RegExp[];
}

type Kinds = Record<string, ImportKind>;

function refuse(place: PropertyKey[], message: string): never {
  throw new OperatorError(
    `${MAPPING_FILE}${place.length ? `, at ${place.join('.')}` : ''}: ${message}`,
  );
}

/** `*` stands for any text and `?` for one character. */
function wildcards(name: string): RegExp {
  const literal = name.replace(/[.+^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${literal.replaceAll('?', '.').replace(/\*+/g, '.*')}$`, 'i');
}

/** A misspelled name would otherwise leave its column unread, or its sign unturned. */
function requireKnownColumns(place: PropertyKey[], rules: ColumnRules, kinds: ImportKind[]) {
  const known = new Map(
    kinds
      .flatMap(kind => Object.entries(kind.columns))
      .map(([key, column]) => [columnName(key), column]),
  );
  const {columns, values, constants, negate = []} = rules;
  for (const name of [...Object.keys({...columns, ...values, ...constants}), ...negate]) {
    if (!known.has(name)) {
      refuse(place, `${name} is not among our columns: ${[...known.keys()].join(', ')}.`);
    }
    if (negate.includes(name) && known.get(name)?.reader !== money) {
      refuse(place, `${name} is not money, so it cannot be negated.`);
    }
  }
}

function mappedKind(
  all: Kinds,
  kindName: string,
  levels: ColumnRules[],
  when?: string[],
): MappedKind {
  const [names, values, constants] = [{}, {}, {} as Record<string, string>];
  for (const level of levels) {
    Object.keys(level.columns ?? {}).forEach(name => delete constants[name]);
    Object.assign(names, level.columns);
    Object.assign(values, level.values);
    Object.assign(constants, level.constants);
  }
  const negate = levels.flatMap(level => level.negate ?? []);
  return {...all[kindName]!, kindName, when, names, values, constants, negate};
}

/** `payments.csv`, or with a date or number, as `payments-2027-01-20.csv`. */
const ownFiles = (top: MappingInput, all: Kinds): FileRule[] =>
  Object.keys(all).map(kind => ({
    pattern: new RegExp(`^(\\d[\\d_.T-]*[_. -])?${kind}([_. -]\\d[\\d_.T-]*)?\\.csv$`, 'i'),
    encoding: top.encoding,
    dateOrder: top.dateOrder,
    parts: [mappedKind(all, kind, [top])],
  }));

const mappedFiles = (top: MappingInput, all: Kinds) =>
  top.files?.map((file, index): FileRule => {
    const parts = file.parts ?? [{kind: file.kind!}];
    const kinds = parts.map(({kind}) =>
      Object.hasOwn(all, kind)
        ? all[kind]!
        : refuse(
            ['files', index, 'kind'],
            `${kind} is not among our kinds: ${Object.keys(all).join(', ')}.`,
          ),
    );
    requireKnownColumns(['files', index], file, kinds);
    parts.forEach((part, at) =>
      requireKnownColumns(['files', index, 'parts', at], part, [kinds[at]!]),
    );
    return {
      pattern: wildcards(file.name),
      encoding: file.encoding ?? top.encoding,
      dateOrder: file.dateOrder ?? top.dateOrder,
      splitBy: file.splitBy,
      skip: file.skip,
      parts: parts.map(part => mappedKind(all, part.kind, [top, file, part], part.when)),
    };
  });

function parseMapping(text: string): MappingInput {
  // With this schema every value is text, so that a code such as 01 or N stays as written.
  const document = parseDocument(text, {schema: 'failsafe'});
  if (document.errors[0]) {
    refuse([], document.errors[0].message);
  }
  const {data, error} = mappingSchema.safeParse(document.toJS() || {});
  return data ?? refuse(error.issues[0]!.path, error.issues[0]!.message);
}

/** A rejects folder with no mapping of its own has that of the folder that it is in. */
export async function readMapping(folder: string, all: Kinds): Promise<Mapping> {
  const homes = path.basename(folder) === REJECTS_FOLDER ? ['.', '..'] : ['.'];
  const file = homes.map(home => path.join(folder, home, MAPPING_FILE)).find(existsSync);
  const top = parseMapping(file ? await readFile(file, 'utf8') : '');
  requireKnownColumns([], top, Object.values(all));
  return {
    files: mappedFiles(top, all) ?? ownFiles(top, all),
    // The last is the file that `verify` takes.
    ignore: [...top.ignore, MAPPING_FILE, '.*', ...(top.files ? [] : ['balances*.csv'])].map(
      wildcards,
    ),
  };
}
