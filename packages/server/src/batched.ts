/**
 * Turns a function on many items into a function on one. One batch runs at a time, and items that
 * arrive meanwhile form the next, so a lone item hardly waits and a crowd shares one statement.
 * Each item gets its batch's result, or its failure.
 */
export function batched<Item, Result>(
  run: (items: Item[]) => Promise<Result>,
  maxSize = 100,
): (item: Item) => Promise<Result> {
  let open: { items: Item[]; result: Promise<Result> } | null = null;
  let previous: Promise<unknown> = Promise.resolve();

  return (item) => {
    if (!open || open.items.length >= maxSize) {
      const items: Item[] = [];
      const result = previous
        .then(() => new Promise((resolve) => setImmediate(resolve)))
        .then(() => {
          if (open?.items === items) open = null;
          return run(items);
        });
      previous = result.catch(() => undefined);
      open = { items, result };
    }
    open.items.push(item);
    return open.result;
  };
}
