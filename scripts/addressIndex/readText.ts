import {createReadStream} from 'node:fs';
import {createInterface} from 'node:readline';
import {Readable} from 'node:stream';

/** Streams a UTF-8 file without its byte-order mark. Any other encoding is an error. */
export async function* readTextChunks(path: string): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  for await (const bytes of createReadStream(path)) {
    yield decoder.decode(bytes, {stream: true});
  }
  yield decoder.decode();
}

export async function* readLines(path: string): AsyncGenerator<string> {
  const input = Readable.from(readTextChunks(path));
  try {
    yield* createInterface({input, crlfDelay: Infinity});
  } finally {
    input.destroy();
  }
}
