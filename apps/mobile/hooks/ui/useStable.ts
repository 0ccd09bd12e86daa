import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** Plain data that keeps its identity, and that of its parts, for as long as its content is the same. */
export function useStable<Value>(value: Value): Value {
  const [kept, keep] = useState(value);
  const stable = replaceEqualDeep(kept, value);
  if (stable !== kept) keep(stable);
  return stable;
}
