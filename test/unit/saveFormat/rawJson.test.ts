import { deflateSync } from 'node:zlib';
import * as fc from 'fast-check';
import { decodeJson } from '../../../src/world/jsonBytes';
import { computeAdler32 } from '../../../src/world/saveFormat/checksums';
import {
  changeMembers,
  parseChild,
  splitElements,
  splitMembers,
} from '../../../src/world/saveFormat/rawJson';
import { runTaskSync } from '../../../src/world/task';

const textArbitrary = fc.string({ unit: fc.constantFrom(...Array.from('"\\,:[]{} aé🌍')) });
const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  textArbitrary,
  fc.array(textArbitrary),
);

function encodeIndented(value: unknown, indentWidth: number) {
  return Buffer.from(JSON.stringify(value, null, indentWidth));
}

describe('raw JSON', () => {
  it('changes one member of any object and keeps the others', () => {
    fc.assert(
      fc.property(
        fc.dictionary(textArbitrary, valueArbitrary),
        fc.nat(2),
        (object, indentWidth) => {
          const json = changeMembers(encodeIndented(object, indentWidth), { added: 1 });

          expect(JSON.stringify(decodeJson(json))).toBe(JSON.stringify({ ...object, added: 1 }));
        },
      ),
    );
  });

  it('cuts any array into its elements', () => {
    fc.assert(
      fc.property(fc.array(valueArbitrary), fc.nat(2), (array, indentWidth) => {
        const elements = runTaskSync(splitElements(encodeIndented(array, indentWidth)));

        expect(JSON.stringify(elements.map(decodeJson))).toBe(JSON.stringify(array));
      }),
    );
  });

  it('rejects a trailing comma that ends a batch', () => {
    const [child] = runTaskSync(
      splitMembers(Buffer.from(`{"a":["${'x'.repeat(40_000)}",]}`)),
    ).values();

    expect(() => runTaskSync(parseChild(child))).toThrow('comma');
  });
});

it.each([0, 3, 300_001])('computes the Adler-32 of zlib for %d unaligned bytes', (byteCount) => {
  const bytes = Buffer.alloc(byteCount + 1, Uint8Array.of(255, 254, 200)).subarray(1);
  const stream = deflateSync(bytes);

  expect(runTaskSync(computeAdler32(bytes))).toBe(stream.readUInt32BE(stream.length - 4));
});
