import writeXlsxFile, { type Cell } from 'write-excel-file/universal-single-thread';

export interface WorkbookTask {
  sheet: string;
  /** `width` is in characters. */
  columns: { heading: string; width: number }[];
  rows: (string | number | null)[][];
}

/** Excel's Text format. It keeps a leading `0`, `+` or `=` as typed, even after the cell is edited. */
const TEXT_FORMAT = '@';

function createCell(value: string | number | null): Cell {
  return typeof value === 'number'
    ? { type: Number, value }
    : { type: String, value: value ?? '', format: TEXT_FORMAT };
}

export async function writeWorkbook({ sheet, columns, rows }: WorkbookTask): Promise<ArrayBuffer> {
  const headerRow = columns.map(({ heading }): Cell => ({ value: heading, fontWeight: 'bold' }));
  const blob = await writeXlsxFile([headerRow, ...rows.map((values) => values.map(createCell))], {
    sheet,
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  }).toBlob();
  return blob.arrayBuffer();
}
