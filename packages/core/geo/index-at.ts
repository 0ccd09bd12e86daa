/** Among ascending distances, the last index up to `last` that lies at or before `distance`; 0 if none does. */
export function indexAt(distances: ArrayLike<number>, distance: number, last = distances.length - 1): number {
  let low = 0;
  let high = last;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (distances[middle] <= distance) low = middle;
    else high = middle - 1;
  }
  return low;
}
