import type { en } from './en.ts';

type AnyWording<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : AnyWording<Messages[Key]>;
};

/** The English catalogue's keys, so that a message that another language lacks is a type error. */
export type Catalogue = AnyWording<typeof en>;
