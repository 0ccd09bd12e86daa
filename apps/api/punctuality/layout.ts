import { InputError } from '../input/input-error.ts';

const TIME_COLUMNS = ['time', 'arrival_planned_time', 'arrival_change_time'];

/** What differs between editions of the data set. */
export interface Layout {
  numberColumn: string;
  cancelledColumn: string;
  /** The published times are Berlin wall time. A copy that was saved with a time zone holds instants. */
  hasInstants: boolean;
}

/** Takes DuckDB's type for each of a file's columns. */
export function layoutOf(columnTypes: Map<string, string>, label: string): Layout {
  function findColumn(...names: string[]): string {
    const name = names.find(candidate => columnTypes.has(candidate));
    if (!name) throw new InputError(label, `it has no column ${names.join(' or ')}, so it is not punctuality data`);
    return name;
  }

  findColumn('train_type');
  findColumn('eva');
  for (const name of TIME_COLUMNS) {
    if (!columnTypes.get(findColumn(name))!.startsWith('TIMESTAMP')) {
      throw new InputError(label, `the column ${name} does not hold timestamps`);
    }
  }
  const withTimeZone = TIME_COLUMNS.filter(name => /TIME ZONE|TZ/.test(columnTypes.get(name)!));
  if (withTimeZone.length > 0 && withTimeZone.length < TIME_COLUMNS.length) {
    throw new InputError(label, `only some of the columns ${TIME_COLUMNS.join(', ')} have a time zone`);
  }
  const cancelledColumn = findColumn('arrival_is_canceled', 'is_canceled');
  if (columnTypes.get(cancelledColumn) === 'VARCHAR') {
    throw new InputError(label, `the column ${cancelledColumn} holds text, not true and false`);
  }
  const numberColumn = findColumn('train_number', 'train_name');
  return { numberColumn, cancelledColumn, hasInstants: withTimeZone.length > 0 };
}
