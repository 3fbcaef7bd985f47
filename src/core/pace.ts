/** Long loops share the screens' thread, so they work in slices and let a frame through between them. */

const SLICE_MS = 20;
const ITEMS_PER_CLOCK_CHECK = 128;
const SORT_RUN = 2048;

let sliceStart = Date.now();

export async function pace(): Promise<void> {
  if (Date.now() - sliceStart < SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStart = Date.now();
}

export async function forEachPaced<T>(items: Iterable<T>, visit: (item: T, index: number) => void): Promise<void> {
  let index = 0;
  for (const item of items) {
    visit(item, index);
    if (++index % ITEMS_PER_CLOCK_CHECK === 0) await pace();
  }
}

/** A stable merge sort. */
export async function sortPaced<T>(items: readonly T[], key: (item: T) => number): Promise<T[]> {
  await pace();
  if (items.length <= SORT_RUN) return [...items].sort((a, b) => key(a) - key(b));
  const middle = items.length >> 1;
  const left = await sortPaced(items.slice(0, middle), key);
  const right = await sortPaced(items.slice(middle), key);
  const merged: T[] = [];
  let taken = 0;
  await forEachPaced(left, (item) => {
    const limit = key(item);
    for (let next = right[taken]; next !== undefined && key(next) < limit; next = right[++taken]) merged.push(next);
    merged.push(item);
  });
  return merged.concat(right.slice(taken));
}
