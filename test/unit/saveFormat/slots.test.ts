import { assert, integer, property, string } from 'fast-check';
import { formatZipFileName, SLOT_COUNT, slotSchema } from '../../../src/world/saveFormat/slots';

describe('slotSchema', () => {
  it.each([1, 30])('accepts %d', (slot) => {
    expect(slotSchema.parse(slot)).toBe(slot);
  });

  it.each([0, 31, 2.5, NaN])('rejects %d with the valid range', (slot) => {
    expect(() => slotSchema.parse(slot)).toThrow('Choose a slot from 1 to 30');
  });
});

describe('formatZipFileName', () => {
  it.each([
    ['River Realms', 'River-Realms-save3.zip'],
    ['../a\\b: 100% #1?', 'a-b-100-1-save3.zip'],
    ['Île d’Été', 'Ile-dEte-save3.zip'],
    ['🌍 Gaia 🌍', 'Gaia-save3.zip'],
    ['Мир', 'World-save3.zip'],
    ['...', 'World-save3.zip'],
    ['CON', 'CON-save3.zip'],
    [`${'a'.repeat(39)} b`, `${'a'.repeat(39)}-save3.zip`],
  ])('turns %j into %s', (worldName, expectedFileName) => {
    expect(formatZipFileName(worldName, 3)).toBe(expectedFileName);
  });

  it('gives at most 51 bytes of letters, digits and hyphens for any name', () => {
    const nameArbitrary = string({ unit: 'grapheme', size: 'large' });
    assert(
      property(nameArbitrary, integer({ min: 1, max: SLOT_COUNT }), (worldName, slot) => {
        const fileName = formatZipFileName(worldName, slot);

        expect(fileName).toMatch(/^([A-Za-z0-9]+-)+save\d+\.zip$/);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(51);
      }),
    );
  });
});
