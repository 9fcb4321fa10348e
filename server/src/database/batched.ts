/**
 * Lets callers share a trip to the database: items that arrive while one batch runs go together in the next.
 * An item never joins a batch that has started, so it sees everything committed before it arrived.
 */
export function batched<Item, Result>(
  run: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  let running: Promise<unknown> = Promise.resolve();
  let next: { items: Item[]; result: Promise<Result> } | undefined;
  return (item) => {
    if (!next) {
      const items: Item[] = [];
      const result = running.then(() => {
        next = undefined;
        return run(items);
      });
      running = result.catch(() => {});
      next = { items, result };
    }
    next.items.push(item);
    return next.result;
  };
}
