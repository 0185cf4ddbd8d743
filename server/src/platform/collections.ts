/** By code unit, which orders ISO dates and is far quicker than `localeCompare`. */
export const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Those of the fields that would change the row, or undefined if none would. */
export function changedFields<Row extends object>(row: Row | undefined, fields: Partial<Row>) {
  let changes: Partial<Row> | undefined;
  for (const field in fields) {
    if (row?.[field] !== fields[field]) {
      (changes ??= {} as Partial<Row>)[field] = fields[field];
    }
  }
  return changes;
}

export const differs = <Row extends object>(row: Row | undefined, fields: Partial<Row>) =>
  changedFields(row, fields) !== undefined;

export function* inChunks<Item>(items: Item[], size: number) {
  for (let at = 0; at < items.length; at += size) {
    yield items.slice(at, at + size);
  }
}
