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

/** Whether setting these fields would change the row. */
export const differs = <Row extends object>(row: Row | undefined, fields: Partial<Row>) =>
  (Object.keys(fields) as (keyof Row)[]).some(field => row?.[field] !== fields[field]);
