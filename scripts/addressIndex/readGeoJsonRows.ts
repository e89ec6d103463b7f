import {createRow, findField, type AddressRow} from './addressRows';
import {readLines} from './readText';

interface Feature {
  type?: string;
  geometry?: {type?: string; coordinates?: unknown[]} | null;
  properties?: Record<string, unknown> | null;
}

function parseFeature(line: string, lineNumber: number): Feature {
  const requirement = `Line ${lineNumber} must be one GeoJSON Feature (line-delimited GeoJSON)`;
  let feature: Feature | null;
  try {
    feature = JSON.parse(line);
  } catch (cause) {
    throw new Error(`${requirement}, got invalid JSON`, {cause});
  }
  if (feature?.type !== 'Feature') {
    throw new Error(`${requirement}, got type ${feature?.type}`);
  }
  return feature;
}

function convertFeature({geometry, properties}: Feature): AddressRow {
  const values = new Map(
    Object.entries(properties ?? {}).map(([name, value]) => [
      findField(name),
      value,
    ]),
  );
  const coordinates =
    geometry?.type === 'Point' ? geometry.coordinates : undefined;
  values.set('longitude', coordinates?.[0]);
  values.set('latitude', coordinates?.[1]);
  return createRow(field => values.get(field));
}

export async function* readGeoJsonRows(
  path: string,
): AsyncGenerator<AddressRow> {
  let lineNumber = 0;
  for await (const line of readLines(path)) {
    lineNumber += 1;
    if (line.trim() !== '') {
      yield convertFeature(parseFeature(line, lineNumber));
    }
  }
}
