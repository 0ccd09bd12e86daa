import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

function useKept<Value>(value: Value, choose: (kept: Value, value: Value) => Value): Value {
  const [kept, keep] = useState(value);
  const chosen = choose(kept, value);
  if (chosen !== kept) keep(chosen);
  return chosen;
}

/** Plain data that keeps its identity for as long as its content is the same. */
export function useStable<Value>(value: Value): Value {
  return useKept(value, kept => (replaceEqualDeep(kept, value) === kept ? kept : value));
}

/** The same for each of its parts. Changed data comes as a copy, which misses any cache that goes by identity. */
export function useStableParts<Value>(value: Value): Value {
  return useKept(value, replaceEqualDeep);
}
