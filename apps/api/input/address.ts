// An address can hold a key in its user, path or query. Whatever names one in a message takes the name from here.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { isUrl } from './fetch-bytes.ts';
import { InputError } from './input-error.ts';

const PLAIN_FILE_NAME = /^[\w.-]{1,60}\.[a-z][a-z\d]{1,7}$/i;
/** A scheme, a query, a user, or a host name or port before the first slash. */
const SIGNS_OF_ADDRESS = /\w\w:\/|[?@]|^(localhost|[\w-]+(\.[\w-]+)+|[\w.-]+:\d+)\//;

/** The last part of an address's path, if that is plainly a file's name. */
export function fileNameOf(url: URL): string | null {
  const name = url.pathname.split('/').at(-1)!;
  return PLAIN_FILE_NAME.test(name) ? name : null;
}

/** How messages name a source: a path as it is, and an address by its host and file name alone. */
export function sourceLabel(source: string): string {
  if (!isUrl(source)) return source;
  const url = URL.parse(source);
  if (!url) return 'The address';
  const name = fileNameOf(url);
  if (url.pathname === `/${name ?? ''}`) return url.origin + url.pathname;
  return name ? `${url.origin}/…/${name}` : `${url.origin}/…`;
}

export function looksLikeAddress(text: string): boolean {
  return SIGNS_OF_ADDRESS.test(text);
}

/** Refuses a mistyped address without quoting it. `subject` says where it was given, such as "--realtime". */
export function checkSource(subject: string, source: string, folder = '.'): void {
  if (isUrl(source)) {
    if (!URL.canParse(source)) throw new InputError(subject, 'this is not a valid http or https address');
  } else if (looksLikeAddress(source) && !existsSync(path.resolve(folder, source))) {
    throw new InputError(subject, 'this is not a valid http or https address, nor a file. Is "https://" missing?');
  }
}

/** For messages that quote the command line, where any word may be an address. */
export function withoutAddresses(message: string): string {
  return message.replace(/[^\s']+/g, word => (looksLikeAddress(word) ? '<address>' : word));
}
