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

/** The same for each part of it. What has changed is a copy, of which core remembers nothing. */
export function useStableParts<Value>(value: Value): Value {
  return useKept(value, replaceEqualDeep);
}
