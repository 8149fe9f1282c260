import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { createBatchedLookup } from '../src/database/batchedLookup.js';

type SelectRows = (ids: string[]) => Promise<{ id: string }[]>;

describe('createBatchedLookup', () => {
  it('gives each simultaneous call its own row from one query', async () => {
    const selectRows = vi.fn<SelectRows>().mockResolvedValue([{ id: 'b' }, { id: 'a' }]);
    const findRow = createBatchedLookup(selectRows);

    const rows = await Promise.all([findRow('a'), findRow('unknown'), findRow('b')]);

    expect(rows).toEqual([{ id: 'a' }, undefined, { id: 'b' }]);
    expect(selectRows.mock.calls).toEqual([[['a', 'unknown', 'b']]]);
  });

  it('does not answer a call from a query that has already started', async () => {
    const selectRows = vi
      .fn<SelectRows>()
      .mockReturnValueOnce(new Promise(() => undefined))
      .mockResolvedValue([]);
    const findRow = createBatchedLookup(selectRows);
    void findRow('a');
    await setImmediate();

    expect(await findRow('a')).toBeUndefined();
    expect(selectRows.mock.calls).toEqual([[['a']], [['a']]]);
  });

  it('rejects only the calls whose query failed', async () => {
    const selectRows = vi
      .fn<SelectRows>()
      .mockRejectedValueOnce(new Error('Connection lost'))
      .mockResolvedValue([{ id: 'a' }]);
    const findRow = createBatchedLookup(selectRows);

    await expect(findRow('a')).rejects.toThrow('Connection lost');

    expect(await findRow('a')).toEqual({ id: 'a' });
  });
});
