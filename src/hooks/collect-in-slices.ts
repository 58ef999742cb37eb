const SLICE_MS = 8;

/**
 * Collects `items`, and yields to the event loop every `SLICE_MS` so that touches are still handled
 * with a large setup. Resolves to undefined when `signal` is aborted.
 */
export async function collectInSlices<Item>(
  items: Iterable<Item>,
  signal: AbortSignal,
): Promise<Item[] | undefined> {
  if (signal.aborted) return undefined;
  const collectedItems: Item[] = [];
  let deadlineMs = performance.now() + SLICE_MS;
  for (const item of items) {
    collectedItems.push(item);
    if (performance.now() < deadlineMs) continue;
    await new Promise((resolve) => setTimeout(resolve));
    if (signal.aborted) return undefined;
    deadlineMs = performance.now() + SLICE_MS;
  }
  return collectedItems;
}
