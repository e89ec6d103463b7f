import type {AddressRow} from './addressRows';
import {readCsvRows} from './readCsvRows';
import {readGeoJsonRows} from './readGeoJsonRows';
import {readLines} from './readText';

async function readFirstLine(path: string): Promise<string> {
  for await (const line of readLines(path)) {
    if (line.trim() !== '') {
      return line.trimStart();
    }
  }
  throw new Error('The file is empty');
}

/** Streams the rows of an OpenAddresses CSV or line-delimited GeoJSON file. */
export async function readAddressRows(
  path: string,
): Promise<AsyncIterable<AddressRow>> {
  const firstLine = await readFirstLine(path);
  return /^[{[]/.test(firstLine)
    ? readGeoJsonRows(path)
    : readCsvRows(path, firstLine);
}
