import { describe, expect, it } from 'vitest';
import { createPublicTextSchema } from '../src/text/publicText.js';
import { generateShareCode, parseShareCode } from '../src/worlds/shareCode.js';

describe('public text', () => {
  const titleSchema = createPublicTextSchema('title', 3, 40);

  it.each(['Assyria', 'Rio Negro', 'Niger Delta', 'Sussex', 'Assassin Pass', 'Москва', 'Sea 🏴‍☠️'])(
    'accepts %s',
    (title) => {
      expect(titleSchema.parse(title)).toBe(title);
    },
  );

  it.each(['FUCK', 'sh1t', 'fuuuck', 'sh\u200bit', 'sh\u200dit', 'ｆｕｃｋ', 'Assyria shit'])(
    'refuses %j',
    (title) => {
      expect(titleSchema.safeParse(title).success).toBe(false);
    },
  );

  it('keeps at most four combining marks on a letter', () => {
    expect(titleSchema.parse(`Sx${'\u0301'.repeat(30)}a`)).toBe(`Sx${'\u0301'.repeat(4)}a`);
  });
});

describe('share codes', () => {
  it('are six letters from all but I and O', () => {
    const codes = Array.from({ length: 500 }, generateShareCode);

    expect(codes.map(parseShareCode)).toEqual(codes);
    expect([...new Set(codes.join(''))].sort().join('')).toBe('ABCDEFGHJKLMNPQRSTUVWXYZ');
  });

  it.each(['abc-def', ' ABC DEF\n', 'terraquill://w/abcdef', 'https://a.test/w/ABCDEF?from=chat'])(
    'are read from %j',
    (text) => {
      expect(parseShareCode(text)).toBe('ABCDEF');
    },
  );

  it.each(['ABCDE', 'ABCDEFG', 'ABCDEO', 'https://a.test/w/ABCDEFG', ''])(
    'are not read from %j',
    (text) => {
      expect(parseShareCode(text)).toBeUndefined();
    },
  );
});
