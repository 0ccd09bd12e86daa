import * as fc from 'fast-check';

/** Checks a property with a fixed seed, so that a failure can be repeated. */
export function checkProperty<Values>(property: fc.Property<Values>, numRuns = 300): Promise<void> {
  return fc.assert(property, { seed: 2027, numRuns });
}
