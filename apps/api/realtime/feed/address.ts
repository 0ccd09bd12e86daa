import { validateHeaderName, validateHeaderValue } from 'node:http';
import { unescape } from 'node:querystring';
import { checkSource, sourceLabel } from '../../input/address.ts';
import { isUrl } from '../../input/fetch-bytes.ts';
import { InputError } from '../../input/input-error.ts';

/** Where a feed is read from. Only the label may be logged. */
export interface FeedAddress {
  label: string;
  /** A path, or an address without user and password. */
  location: string;
  /** For the address's own origin alone. */
  headers: Record<string, string>;
}

export const HEADER_VARIABLE = 'TJT_REALTIME_HEADER';

function parseHeader(line: string): Record<string, string> {
  const [, name = '', value = ''] = /^([^:]*):(.*)$/s.exec(line)?.map(part => part.trim()) ?? [];
  try {
    validateHeaderName(name);
    validateHeaderValue(name, value);
  } catch {
    // Node's own message could quote the key.
    throw new InputError(HEADER_VARIABLE, 'give one header, written as "Name: value"');
  }
  return { [name.toLowerCase()]: value };
}

/** The feed's keys, if that other source lies on the feed's origin. */
export function headersFor(source: string, { location, headers }: FeedAddress): Record<string, string> {
  return isUrl(source) && isUrl(location) && new URL(source).origin === new URL(location).origin ? headers : {};
}

export function feedAddress(source: string, headerLine?: string): FeedAddress {
  checkSource('--realtime', source);
  const label = sourceLabel(source);
  if (!isUrl(source)) return { label, location: source, headers: {} };

  const url = new URL(source);
  const headers: Record<string, string> = {};
  if (url.username || url.password) {
    headers.authorization = `Basic ${Buffer.from(unescape(`${url.username}:${url.password}`)).toString('base64')}`;
    url.username = url.password = '';
  }
  return { label, location: url.href, headers: { ...headers, ...(headerLine ? parseHeader(headerLine) : {}) } };
}
