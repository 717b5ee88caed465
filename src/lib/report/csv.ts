import { unparse } from 'papaparse';

import type { TextFile } from './file-name';

export type Columns<Row> = Record<string, (row: Row) => string | number | undefined>;

/** Without it, Excel reads accents as other letters. */
const BYTE_ORDER_MARK = '\uFEFF';

export function csvFile<Row>(name: string, columns: Columns<Row>, rows: readonly Row[]): TextFile {
  const cells = Object.values(columns);
  const table = [Object.keys(columns), ...rows.map((row) => cells.map((cell) => cell(row)))];
  return {
    name,
    mimeType: 'text/csv',
    text: BYTE_ORDER_MARK + unparse(table, { escapeFormulae: /^[=+\-@\t\r]/ }),
  };
}
