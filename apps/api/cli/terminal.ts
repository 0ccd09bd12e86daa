import { plainLine } from '../input/plain-line.ts';

/** All that the commands say goes through here, because much of it quotes feeds. */
export function print(line: string): void {
  console.log(plainLine(line));
}

export function printError(line: string): void {
  console.error(plainLine(line));
}
