import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {marked} from 'marked';
import {parse} from 'yaml';
import {z} from 'zod';
import {serviceSchema} from '#common/accounts';
import {PACKAGE_ROOT} from '../../platform/paths';

const LIBRARY_DIR = path.join(PACKAGE_ROOT, 'help');
const FRONT_MATTER = /^\uFEFF?---\r?\n(.*?)\r?\n---\r?\n(.*)$/s;

// YAML reads a bare 911 as a number.
const keyword = z.union([z.string(), z.number().transform(String)]);

const frontMatterSchema = z.strictObject({
  title: z.string().min(1),
  service: serviceSchema,
  alsoIn: z.array(serviceSchema).default([]),
  keywords: z.array(keyword).default([]),
});

type StarterArticle = z.infer<typeof frontMatterSchema> & {id: string; bodyHtml: string};

export function parseGuide(id: string, source: string): StarterArticle {
  const [, frontMatter, markdown] = FRONT_MATTER.exec(source) ?? [];
  if (frontMatter === undefined || markdown === undefined) {
    throw new Error(`help/${id}.md must start with front matter between two "---" lines`);
  }
  try {
    const fields = frontMatterSchema.parse(parse(frontMatter));
    return {id, ...fields, bodyHtml: marked.parse(markdown, {async: false}).trim()};
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`help/${id}.md has faulty front matter: ${cause}`);
  }
}

/** The guides that a new database starts with, one for each Markdown file in help/. */
export function readStarterLibrary(): StarterArticle[] {
  return readdirSync(LIBRARY_DIR)
    .filter(file => file.endsWith('.md'))
    .sort()
    .map(file =>
      parseGuide(path.basename(file, '.md'), readFileSync(path.join(LIBRARY_DIR, file), 'utf8')),
    );
}
