import type {Page} from '#common/fields';

export const PAGE_SIZE = 50;

/** Cuts a page from rows read with a limit of `PAGE_SIZE + 1`. */
export function toPage<Item extends {id: string}>(rows: Item[]): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  return {items, next: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null};
}
