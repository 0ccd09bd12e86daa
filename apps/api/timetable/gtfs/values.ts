import { dateSchema } from '@tjt/core/model/run';
import type { CsvRow } from '../../input/csv.ts';
import { dayNumber } from '../calendar.ts';

const TIME = /^(\d{1,3}):([0-5]?\d)(?::([0-5]?\d))?$/;
const DATE = /^(\d{4})([-/]?)(\d\d)\2(\d\d)$/;
const GERMAN_DATE = /^(\d\d?)\.(\d\d?)\.(\d{4})$/;

/** "598.0" and "598,00" */
const WHOLE_DECIMAL = /^(\d+)[.,]0{1,2}$/;
/** "2,011", "2.011", "2 011" and "2'011", also with ".0" */
const GROUPED = /^([1-9]\d{0,2})[,.'’\s](\d{3})(?:[.,]0{1,2})?$/;

/** "2.011E+03" */
const SCIENTIFIC = /^\d(?:[.,]\d+)?e\+\d\d?$/i;

/** pandas writes a column of numbers that has gaps as decimals, even if they are ids. */
export function plainId(text: string): string {
  return text.endsWith('.0') ? text.replace(WHOLE_DECIMAL, '$1') : text;
}

/** A whole number without what pandas and spreadsheets add to it. Any other text stays as it is. */
export function plainNumber(text: string): string {
  if (SCIENTIFIC.test(text)) return String(Number(text.replace(',', '.')));
  return text.replace(GROUPED, '$1$2').replace(WHOLE_DECIMAL, '$1');
}

function invalid<Column extends string>(row: CsvRow<Column>, column: Column, expected: string): Error {
  return row.error(`${column} is ${JSON.stringify(row.get(column).slice(0, 40))}, not ${expected}`);
}

/** Seconds from the start of the service day, which may be more than 24 hours; null where the cell is empty. */
export function timeIn<Column extends string>(row: CsvRow<Column>, column: Column): number | null {
  const text = row.get(column);
  if (text === '') return null;
  const parts = TIME.exec(text);
  if (!parts) throw invalid(row, column, 'a time such as 08:15:00');
  return Number(parts[1]) * 3600 + Number(parts[2]) * 60 + Number(parts[3] ?? 0);
}

/** A feed has a few hundred dates on millions of rows. */
const knownDays = new Map<string, number>();

export function dayIn<Column extends string>(row: CsvRow<Column>, column: Column): number {
  const text = row.get(column);
  let day = knownDays.get(text);
  if (day === undefined) {
    const date = plainNumber(text)
      .replace(DATE, '$1-$3-$4')
      .replace(GERMAN_DATE, (_, d: string, m: string, y: string) => `${y}-${m.padStart(2, '0')}-${d.padStart(2, '0')}`);
    if (!dateSchema.safeParse(date).success) throw invalid(row, column, 'a date such as 20190314');
    knownDays.set(text, (day = dayNumber(date)));
  }
  return day;
}

/** Null where the cell is empty. */
export function integerIn<Column extends string>(row: CsvRow<Column>, column: Column, max = Infinity): number | null {
  const text = row.get(column);
  if (text === '') return null;
  const value = Number(text.length > 2 ? plainNumber(text) : text);
  if (Number.isInteger(value) && value >= 0 && value <= max) return value;
  throw invalid(row, column, max === Infinity ? 'a whole number' : `a number from 0 to ${max}`);
}

/** Null where the cell is empty. */
export function degreesIn<Column extends string>(row: CsvRow<Column>, column: Column, max: number): number | null {
  const text = row.get(column);
  if (text === '') return null;
  const degrees = Number(text.replace(',', '.'));
  if (!(Math.abs(degrees) <= max)) throw invalid(row, column, `a coordinate between -${max} and ${max}`);
  return degrees;
}

/** A cell's text that can be kept: a plain substring would keep its whole piece of the file in memory. */
export function textIn<Column extends string>(row: CsvRow<Column>, column: Column): string {
  const text = row.get(column);
  return text && Buffer.from(text).toString();
}
