import { StreamableFile } from '@nestjs/common';
import { plainRupees } from '@partner/domain/rules/payouts';
import { stringify } from 'csv-stringify/sync';

/** A number is paise and is written as rupees. Digits that are not money are given as text. */
export type CsvRow = (string | number | null)[];

const BYTE_ORDER_MARK = '\ufeff';

export const csvLines = (rows: CsvRow[]): string =>
  stringify(rows, {
    cast: { number: plainRupees },
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });

/** Without the byte order mark Excel garbles Bengali. */
export const csvFile = (name: string, header: string[], lines: string[]): StreamableFile =>
  new StreamableFile(Buffer.from([BYTE_ORDER_MARK, csvLines([header]), ...lines].join('')), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${name}.csv"`,
  });
