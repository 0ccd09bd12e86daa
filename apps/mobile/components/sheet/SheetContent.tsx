import { createContext, use, type ReactNode } from 'react';

export const SheetContentContext = createContext<ReactNode>(null);

/** Content comes by context, since new children would make the library's sheet set up all its gestures again. */
export function SheetContent(): ReactNode {
  return use(SheetContentContext);
}
