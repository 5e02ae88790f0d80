/** Small enough that the work on one batch does not hold up a frame for long. */
const BATCH_SIZE = 50;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  const batches: Item[][] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    batches.push(items.slice(startIndex, startIndex + BATCH_SIZE));
  }
  return batches;
}
