import {pipeline} from 'node:stream';

import {parse} from 'csv-parse';

import {
  createRow,
  findField,
  getColumnName,
  type AddressRow,
  type Field,
} from './addressRows';
import {readTextChunks} from './readText';

const REQUIRED_FIELDS: Field[] = [
  'longitude',
  'latitude',
  'number',
  'street',
  'city',
  'postcode',
];

function findColumnIndexes(headers: string[]): Map<Field, number> {
  const columnIndexes = new Map<Field, number>();
  headers.forEach((header, index) => {
    const field = findField(header);
    if (field && columnIndexes.has(field)) {
      throw new Error(
        `Column ${getColumnName(field)} appears twice in the header`,
      );
    }
    if (field) {
      columnIndexes.set(field, index);
    }
  });
  const missingFields = REQUIRED_FIELDS.filter(
    field => !columnIndexes.has(field),
  );
  if (missingFields.length > 0) {
    throw new Error(
      `Missing column ${missingFields.map(getColumnName).join(', ')}; the first row must be the header, got "${headers.join(', ').slice(0, 200)}"`,
    );
  }
  return columnIndexes;
}

/** The delimiter is the first comma, semicolon, tab or bar of `headerLine`. */
export async function* readCsvRows(
  path: string,
  headerLine: string,
): AsyncGenerator<AddressRow> {
  const parser = parse({
    delimiter: /[,;\t|]/.exec(headerLine)?.[0] ?? ',',
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  // A pipeline error destroys the parser, so the loop below throws it.
  const records: AsyncIterable<string[]> = pipeline(
    readTextChunks(path),
    parser,
    () => {},
  );

  let header:
    {columnIndexes: Map<Field, number>; columnCount: number} | undefined;
  let rowNumber = 0;
  for await (const record of records) {
    if (!header) {
      header = {
        columnIndexes: findColumnIndexes(record),
        columnCount: record.length,
      };
      continue;
    }
    const {columnIndexes, columnCount} = header;
    rowNumber += 1;
    if (
      record.length < columnCount ||
      record.slice(columnCount).some(Boolean)
    ) {
      throw new Error(
        `Data row ${rowNumber} has ${record.length} fields and the header has ${columnCount}; check for a missing field, a cut-off file or an unquoted delimiter`,
      );
    }
    yield createRow(field => record[columnIndexes.get(field) ?? -1]);
  }
}
