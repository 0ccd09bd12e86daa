import { isUrl } from '../input/fetch-bytes.ts';
import { InputError } from '../input/input-error.ts';

export const CLIENT_ID_VARIABLE = 'TJT_BOARDS_CLIENT_ID';
export const API_KEY_VARIABLE = 'TJT_BOARDS_API_KEY';

const KEY_HEADERS = { [CLIENT_ID_VARIABLE]: 'DB-Client-Id', [API_KEY_VARIABLE]: 'DB-Api-Key' };

/** Where the boards are read. Neither part may be logged. */
export interface BoardsAddress {
  url: URL;
  headers: Record<string, string>;
}

/** Its errors quote neither the address nor a key. */
export function boardsAddress(address: string, env: NodeJS.ProcessEnv): BoardsAddress {
  const url = isUrl(address) ? URL.parse(address) : null;
  if (!url) throw new InputError('--boards', 'this is not a valid http or https address');
  if (url.username || url.password) {
    throw new InputError('--boards', `give keys in ${CLIENT_ID_VARIABLE} and ${API_KEY_VARIABLE}, not in the address`);
  }

  const headers: Record<string, string> = {};
  for (const [variable, header] of Object.entries(KEY_HEADERS)) {
    const key = env[variable]?.trim();
    if (!key) continue;
    if (!/^[ -~]+$/.test(key)) throw new InputError(variable, 'it holds a character that no key has');
    headers[header] = key;
  }
  return { url, headers };
}

/** The address of a path such as "fchg/8000207". */
export function addressOf({ url }: BoardsAddress, path: string): string {
  return `${url.origin}${url.pathname.replace(/\/+$/, '')}/${path}${url.search}`;
}
