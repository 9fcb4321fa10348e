export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** NaN if there are no values. */
export const median = (values: number[]): number =>
  values.toSorted((a, b) => a - b)[values.length >> 1] ?? NaN;

/** The share of the items that pass the test, or 0 if there are none. */
export const shareOf = <T>(items: T[], test: (item: T) => unknown): number =>
  items.length > 0 ? items.filter(test).length / items.length : 0;

/** The first item with the lowest cost. */
export function leastBy<T>(items: Iterable<T>, costOf: (item: T) => number): T | undefined {
  let best: { item: T; cost: number } | undefined;
  for (const item of items) {
    const cost = costOf(item);
    if (!best || cost < best.cost) best = { item, cost };
  }
  return best?.item;
}

export const commonest = <T>(values: T[]): T | undefined =>
  leastBy(
    Map.groupBy(values, (value) => value),
    ([, group]) => -group.length,
  )?.[0];

export const range = (first: number, last: number): number[] =>
  Array.from({ length: Math.max(0, last - first + 1) }, (_, i) => first + i);

/** Puts each item into the first group whose first member it is like. */
export function clusters<T>(items: T[], areAlike: (first: T, item: T) => boolean): [T, ...T[]][] {
  const groups: [T, ...T[]][] = [];
  for (const item of items) {
    const group = groups.find(([first]) => areAlike(first, item));
    if (group) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

/** The distinct values, without those that are far rarer than the commonest. */
export function frequent<T>(values: T[]): T[] {
  const groups = [...Map.groupBy(values, (value) => value)];
  const most = Math.max(...groups.map(([, { length }]) => length));
  return groups.filter(([, { length }]) => length > most / 5).map(([value]) => value);
}
