import { readFile } from 'node:fs/promises';

import type { Info, Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { minBy } from 'es-toolkit';

const DELIMITERS = [',', ';', '\t', '|'];
/** Title rows may precede the header. */
const MAX_HEADER_LINE_NUMBER = 50;

/** A fault in one cell. The reader adds the file, line and column to the message. */
export class CellError extends Error {}

export type CellParser<Value> = (text: string, delimiter: string) => Value;

/** Parses a cell of the current row. A column that the file lacks has empty cells. */
export type CellReader = <Value>(column: string, parseCell: CellParser<Value>) => Value;

interface CsvLine {
  cells: string[];
  lineNumber: number;
}

interface Header {
  columns: string[];
  lineNumber: number;
  delimiter: string;
}

/** `windKt`, `WIND_KT` and `Wind (kt)` name the same column. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replaceAll(/[^a-z0-9]/g, '');
}

function parseLines(content: Buffer, options: Options): CsvLine[] {
  const records = parse(content, {
    ...options,
    bom: true,
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    trim: true,
  }) as unknown as { record: string[]; info: Info }[];
  return records.map(({ record, info }) => ({ cells: record, lineNumber: info.lines }));
}

function findHeader(content: Buffer, requiredColumns: string[]): Header {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseLines(content, {
      delimiter,
      to_line: MAX_HEADER_LINE_NUMBER,
      skip_records_with_error: true,
    }).map(({ cells, lineNumber }) => {
      const columns = cells.map(normalizeColumnName);
      const missingColumns = requiredColumns.filter(
        (column) => !columns.includes(normalizeColumnName(column)),
      );
      return { columns, lineNumber, delimiter, missingColumns };
    }),
  );
  const header = minBy(candidates, ({ missingColumns }) => missingColumns.length);
  if (header?.missingColumns.length === 0) return header;
  const missingColumns = header?.missingColumns ?? requiredColumns;
  throw new Error(
    `line ${header?.lineNumber ?? 1}: the header has no column ${missingColumns.join(', ')}`,
  );
}

function createCellReader({ cells, lineNumber }: CsvLine, header: Header): CellReader {
  const { columns, delimiter } = header;
  if (cells.length !== columns.length) {
    throw new Error(
      `line ${lineNumber}, column ${Math.min(cells.length, columns.length) + 1}: ` +
        `found ${cells.length} cells, expected ${columns.length} as in the header`,
    );
  }
  return (column, parseCell) => {
    const name = normalizeColumnName(column);
    const columnIndex = columns.indexOf(name);
    if (columnIndex !== columns.lastIndexOf(name)) {
      throw new Error(
        `line ${header.lineNumber}, column ${column}: the header has this column twice`,
      );
    }
    const text = cells[columnIndex]?.trim() ?? '';
    try {
      return parseCell(text, delimiter);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      const location = `line ${lineNumber}, column ${column}`;
      throw new Error(`${location}: ${JSON.stringify(text.slice(0, 40))} ${error.message}`, {
        cause: error,
      });
    }
  };
}

/** Reads a CSV file as spreadsheets save it. Rejects at the first invalid cell. */
export async function readCsvFile<Row>(
  filePath: string,
  requiredColumns: string[],
  parseRow: (readCell: CellReader) => Row,
): Promise<Row[]> {
  try {
    const content = await readFile(filePath);
    const header = findHeader(content, requiredColumns);
    return parseLines(content, { delimiter: header.delimiter })
      .filter(({ lineNumber }) => lineNumber > header.lineNumber)
      .map((line) => parseRow(createCellReader(line, header)));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw new Error(`${filePath}: ${error.message}`, { cause: error });
  }
}
