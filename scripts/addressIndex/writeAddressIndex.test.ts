/** @jest-environment node */
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {lookUpAddress} from '@/search/lookUpAddress';

import {writeAddressIndex} from './writeAddressIndex';

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,POSTCODE';
const ROWS = [
  '-80.1001,40.1,1250,N SAMPLE RD,A,SPRINGFIELD,01234',
  '-80.1,40.1,1250,N SAMPLE RD,,SPRINGFIELD,01234',
  '-80.2,40.2,12 a,NE PEÑA BLVD,,SPRINGFIELD,01234',
];
const CSV = [HEADER, ...ROWS, ''].join('\n');

let directory;
let inputPath;
let outputPath;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'address-index-'));
  inputPath = join(directory, 'input');
  outputPath = join(directory, 'index.json');
});

afterEach(() => rmSync(directory, {recursive: true}));

async function runBuild(content, area) {
  writeFileSync(inputPath, content);
  const report = await writeAddressIndex(inputPath, outputPath, area);
  const text = readFileSync(outputPath, 'utf8');
  return {report, text, index: JSON.parse(text)};
}

function convertToGeoJson(row) {
  const [lon, lat, number, street, unit, city, postcode] = row.split(',');
  return JSON.stringify({
    type: 'Feature',
    properties: {number, street, unit, city, postcode},
    geometry: {type: 'Point', coordinates: [Number(lon), Number(lat)]},
  });
}

test('collapses units to the point without a unit', async () => {
  const {index} = await runBuild(CSV);
  expect(lookUpAddress(index, '1250 north sample road')).toEqual([
    {
      street: '1250 N Sample Rd',
      city: 'Springfield',
      postcode: '01234',
      lat: 40.1,
      lng: -80.1,
    },
  ]);
});

test('keeps accents, house letters and directionals readable', async () => {
  const {index} = await runBuild(CSV);
  expect(lookUpAddress(index, '12A pena')[0].street).toBe('12A NE Peña Blvd');
});

test('keeps distant points of one address apart', async () => {
  const {index} = await runBuild(
    `${HEADER}\n-80,40,1,MAIN ST,,,\n-81,41,1,MAIN ST,,,`,
  );
  expect(lookUpAddress(index, '1 Main St').map(({lat}) => lat)).toEqual([
    40, 41,
  ]);
});

test('merges spellings of one street', async () => {
  const {index} = await runBuild(
    `${CSV}-80.1,40.1,1250,North Sample Road,B,Springfield,01234`,
  );
  expect(lookUpAddress(index, '1250 N Sample Rd')).toHaveLength(1);
});

test.each([
  ['a byte-order mark', `\ufeff${CSV}`],
  ['semicolons', CSV.replaceAll(',', ';')],
  [
    'semicolons and decimal commas',
    CSV.replaceAll(',', ';').replaceAll('.', ','),
  ],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['a lower-case header', CSV.replace(HEADER, HEADER.toLowerCase())],
  ['thousands separators', CSV.replaceAll(',1250,', ',"1,250",')],
  ['postcodes without the leading zero', CSV.replaceAll(',01234', ',1234')],
  ['decomposed accents', CSV.normalize('NFD')],
  ['CRLF', CSV.replaceAll('\n', '\r\n')],
  ['empty rows', `\n${CSV.replaceAll('\n', '\n\n,,,,,,\n')}`],
  ['another row order', [HEADER, ...[...ROWS].reverse()].join('\n')],
  ['line-delimited GeoJSON', ROWS.map(convertToGeoJson).join('\n')],
])('a file with %s gives the same index', async (_, content) => {
  const expected = await runBuild(CSV);
  expect((await runBuild(content)).text).toBe(expected.text);
});

test('keeps only the rows inside the radius', async () => {
  const {index} = await runBuild(CSV, {
    latitude: 40.1,
    longitude: -80.1,
    radiusKm: 5,
  });
  expect(index.streets.map(({street}) => street)).toEqual(['N Sample Rd']);
});

test('reports the rows kept and skipped', async () => {
  const {report} = await runBuild(
    `${CSV}0,0,1,ELM ST,,,\n,40,1,ELM ST,,,\n-80,40,,ELM ST,,,\n-80,40,14-Dec,ELM ST,,,`,
  );
  expect(report).toContain(
    'Rows kept: 3\nRows skipped: 4\n  invalid coordinates: 2\n  no house number: 1\n  unreadable house number: 1',
  );
});

test('a failed write leaves no temporary file', async () => {
  mkdirSync(outputPath);
  await runBuild(CSV).catch(() => {});
  expect(readdirSync(directory).sort()).toEqual(['index.json', 'input']);
});

describe.each([
  ['a missing column', CSV.replace('STREET', 'ROAD'), 'Missing column STREET'],
  ['a repeated column', CSV.replace('UNIT', 'LAT'), 'Column LAT appears twice'],
  ['an unquoted delimiter', `${CSV}-80,40,1,ELM ST, REAR,,X,1`, 'Data row 4'],
  ['a cut-off last row', `${CSV}-80,40,1,EL`, 'Data row 4 has 4 fields'],
  ['an unclosed quote', `${CSV}-80,40,1,"ELM ST`, 'Quote Not Closed'],
  ['another encoding', Buffer.from(CSV, 'latin1'), 'utf-8'],
  ['no usable row', HEADER, 'No row has a usable address'],
  ['no content', '', 'The file is empty'],
  [
    'a FeatureCollection',
    '{"type":"FeatureCollection"}',
    'Line 1 must be one GeoJSON Feature',
  ],
])('a file with %s', (_, content, expectedMessage) => {
  test('is refused with the cause', async () => {
    await expect(runBuild(content)).rejects.toMatchObject({
      message: expect.stringContaining(expectedMessage),
    });
  });

  test('leaves the old index', async () => {
    const {text} = await runBuild(CSV);
    await runBuild(content).catch(() => {});
    expect(readFileSync(outputPath, 'utf8')).toBe(text);
  });
});
