import type { ReactNode } from 'react';
import type { Paged } from '@/lib/live';
import { Button } from './Button';
import { Loaded } from './States';

export interface Column<T> {
  header: string;
  cell: (row: T) => ReactNode;
  /** For figures and buttons. */
  right?: boolean;
}

interface Props<T> {
  label: string;
  columns: readonly Column<T>[];
  rows: readonly T[];
  rowKey: (row: T) => string;
  empty?: ReactNode;
}

const alignment = (right?: boolean) => (right ? 'text-right tabular-nums' : 'text-left');

export function Table<T>({ label, columns, rows, rowKey, empty }: Props<T>) {
  if (rows.length === 0 && empty) return empty;
  return (
    // Focusable, so that a keyboard can scroll a table that is wider than the screen.
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className="relative overflow-x-auto rounded-xl border bg-white"
    >
      <table aria-label={label} className="w-full text-sm">
        <thead className="bg-page text-xs text-muted">
          <tr>
            {columns.map(({ header, right }) => (
              <th
                key={header}
                scope="col"
                className={`px-4 py-3 font-medium whitespace-nowrap ${alignment(right)}`}
              >
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={rowKey(row)} className="border-t">
              {columns.map(({ header, cell, right }) => (
                <td key={header} className={`max-w-sm px-4 py-3 wrap-break-word ${alignment(right)}`}>
                  {cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export function Pager<T>({ list: { number, previous, next } }: { list: Paged<T> }) {
  if (!previous && !next) return null;
  return (
    <div className="flex items-center justify-end gap-3 text-sm text-muted">
      <Button small disabled={!previous} onClick={() => previous?.()}>
        Previous
      </Button>
      Page {number}
      <Button small disabled={!next} onClick={() => next?.()}>
        Next
      </Button>
    </div>
  );
}

export function PagedTable<T>({ list, ...table }: Omit<Props<T>, 'rows'> & { list: Paged<T> }) {
  return (
    <div className="space-y-3">
      <Loaded query={list.result}>{({ items }) => <Table {...table} rows={items} />}</Loaded>
      <Pager list={list} />
    </div>
  );
}
