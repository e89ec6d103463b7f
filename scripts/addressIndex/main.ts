import {Command, InvalidArgumentError} from 'commander';

import type {Area} from './addressPoints';
import {writeAddressIndex} from './writeAddressIndex';

const DEFAULT_OUTPUT_PATH = 'src/assets/addressIndex.json';

type Options = Partial<Area> & {output: string};

function createRangeParser(min: number, max: number): (text: string) => number {
  return text => {
    const value = text.trim() === '' ? NaN : Number(text);
    if (!(value >= min && value <= max)) {
      throw new InvalidArgumentError(
        `It must be a number from ${min} to ${max}.`,
      );
    }
    return value;
  };
}

function getArea({latitude, longitude, radiusKm}: Options): Area | undefined {
  if (
    latitude !== undefined &&
    longitude !== undefined &&
    radiusKm !== undefined
  ) {
    return {latitude, longitude, radiusKm};
  }
  if ((latitude ?? longitude ?? radiusKm) !== undefined) {
    throw new Error(
      '--latitude, --longitude and --radius-km must be given together',
    );
  }
  return undefined;
}

async function runBuild(
  inputPath: string,
  options: Options,
  command: Command,
): Promise<void> {
  try {
    console.log(
      await writeAddressIndex(inputPath, options.output, getArea(options)),
    );
  } catch (error) {
    command.error(
      `error: ${inputPath}: ${(error as Error).message} (${options.output} was not changed)`,
    );
  }
}

new Command('npm run build:address-index --')
  .description(
    "Builds the index that the property editor's Look up button searches.",
  )
  .argument('<file>', 'OpenAddresses CSV or line-delimited GeoJSON, in UTF-8')
  .option('--output <file>', 'the index to write', DEFAULT_OUTPUT_PATH)
  .option(
    '--latitude <degrees>',
    'center of the area to keep',
    createRangeParser(-90, 90),
  )
  .option(
    '--longitude <degrees>',
    'center of the area to keep',
    createRangeParser(-180, 180),
  )
  .option(
    '--radius-km <kilometers>',
    'radius of the area to keep',
    createRangeParser(0.01, 20_000),
  )
  .action(runBuild)
  .parseAsync();
