import { createContext, use, type ReactNode } from 'react';

export const SheetContentContext = createContext<ReactNode>(null);

/** Given new children, the library's sheet is rendered again and sets up all its gestures. These pass it by. */
export function SheetContent(): ReactNode {
  return use(SheetContentContext);
}
