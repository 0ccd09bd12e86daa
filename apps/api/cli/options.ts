import { instantSchema } from '@tjt/core/model/run';
import { fromBerlinWallTime } from '@tjt/core/time/berlin';
import { InvalidArgumentError, Option } from 'commander';

export function dataOption(): Option {
  return new Option('--data <dir>', 'the data folder').env('TJT_DATA').default('./data');
}

export function parsePort(text: string): number {
  if (!/^\d{1,5}$/.test(text) || Number(text) > 65_535) {
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  }
  return Number(text);
}

/** An ISO 8601 date and time. Without an offset it is Berlin time, whatever this machine's zone. */
export function parseNow(text: string): number {
  const [, date, time, seconds = ':00', offset] = /^(.{10})[T ](\d\d:\d\d)(:[\d.]+)?(Z|[+-].+)?$/.exec(text) ?? [];
  const instant = `${date}T${time}${seconds}${offset ?? 'Z'}`;
  if (!instantSchema.safeParse(instant).success) {
    throw new InvalidArgumentError('Give a date and time such as 2019-03-14T15:00:00+01:00.');
  }
  return offset ? Date.parse(instant) : fromBerlinWallTime(Date.parse(instant));
}
