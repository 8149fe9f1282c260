import type { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { getManyValues, none } from 'stream-chain/defs.js';
import { jsonParser, type Token, type TokenSource } from 'stream-json/core/parser.js';

/** A longer string is truncated. Joining one that has millions of escapes would take gigabytes. */
const MAXIMUM_STRING_LENGTH = 128;
/** The bytes between two turns of the event loop; about a millisecond of the densest JSON. */
const SLICE_BYTE_LENGTH = 4096;
const PARSER_OPTIONS = {
  streamValues: false,
  streamStrings: true,
  packStrings: false,
  maxPackedLength: 1024,
  maxDepth: 128,
};

export const START_OF_OBJECT = Symbol('start of object');
const START_OF_ARRAY = Symbol('start of array');

export type JsonPath = readonly (string | number)[];
export type JsonItem =
  string | number | boolean | null | typeof START_OF_OBJECT | typeof START_OF_ARRAY;

/**
 * Calls `visit` for each scalar and for the start of each container in a stream of JSON, and rejects
 * if it is malformed. Unlike JSON.parse, it builds nothing and yields to the event loop between
 * slices. `visit` must not keep `path`, which is changed in place.
 */
export async function scanJson(
  stream: Readable,
  visit: (path: JsonPath, item: JsonItem) => void,
): Promise<void> {
  const path: (string | number)[] = [];
  let currentString = '';

  function visitItem(item: JsonItem): void {
    const lastSegment = path.at(-1);
    if (typeof lastSegment === 'number') {
      path[path.length - 1] = lastSegment + 1;
    }
    visit(path, item);
  }

  function handleToken(token: Token): void {
    if (token.name === 'numberValue') {
      visitItem(Number(token.value));
    } else if (token.name === 'keyValue') {
      path[path.length - 1] = token.value;
    } else if (token.name === 'startString') {
      currentString = '';
    } else if (token.name === 'stringChunk') {
      currentString += token.value.slice(0, MAXIMUM_STRING_LENGTH - currentString.length);
    } else if (token.name === 'endString') {
      visitItem(currentString);
    } else if (token.name === 'startObject') {
      visitItem(START_OF_OBJECT);
      path.push('');
    } else if (token.name === 'startArray') {
      visitItem(START_OF_ARRAY);
      path.push(-1);
    } else if ('value' in token) {
      visitItem(token.value);
    } else {
      path.pop();
    }
  }

  // The tokenizer takes `none` as the end of the input, although its type omits that.
  const tokenize = jsonParser(PARSER_OPTIONS) as (
    text: string | typeof none,
  ) => ReturnType<TokenSource>;
  function handleText(text: string | typeof none): void {
    const tokens = tokenize(text);
    if (tokens !== none) {
      getManyValues(tokens).forEach(handleToken);
    }
  }

  // TextDecoder drops a byte order mark and joins the characters that span chunks.
  const decoder = new TextDecoder();
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    for (let offset = 0; offset < chunk.length; offset += SLICE_BYTE_LENGTH) {
      handleText(
        decoder.decode(chunk.subarray(offset, offset + SLICE_BYTE_LENGTH), { stream: true }),
      );
      await setImmediate();
    }
  }
  handleText(none);
}
