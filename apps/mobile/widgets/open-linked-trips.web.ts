/** Nothing links to a trip in the browser. */
export function openLinkedTrips(): () => void {
  return () => {};
}
