import * as fc from 'fast-check';
import { MAXIMUM_CUSTOM_MOD_COUNT, ModLimitError } from '../../../src/services/customModStorage';
import { createAppStores } from '../../../src/store/appStores';
import { createModDraftSchema } from '../../../src/world/mods/customMods';
import type { RuleMod } from '../../../src/world/mods/ruleMod';
import { createFakeServices } from '../../fakes/fakeServices';
import { createDraft } from '../../fakes/testWorlds';
import { createMod, FROST_MOD } from './modFixtures';

const THAW_DRAFT = { name: 'Thaw', laws: { world_law_forever_cold: false } };

function createHarness(mods: RuleMod[] = [], storedJson = JSON.stringify({ version: 1, mods })) {
  const { services, device } = createFakeServices(
    undefined,
    new Map([['custom-mods', storedJson]]),
  );
  const stores = createAppStores(services);
  return {
    ...stores,
    services,
    device,
    getState: () => stores.modsStore.getState(),
    async listStoredNames() {
      const storedMods = await createAppStores(services).modsStore.getState().loadMods();
      return storedMods.map(({ name }) => name);
    },
  };
}

describe('storage', () => {
  it('keeps the stored mods and both of two simultaneous additions', async () => {
    const harness = createHarness([FROST_MOD]);
    await Promise.all([
      harness.getState().addMod(THAW_DRAFT),
      harness.getState().addMod({ ...THAW_DRAFT, name: 'Melt' }),
    ]);

    expect(await harness.listStoredNames()).toEqual(['Frost', 'Thaw', 'Melt']);
  });

  it.each([
    ['read-failed', '{"version":1,"mods":[{'],
    ['newer-version', '{"version":2,"mods":[]}'],
  ])('writes nothing in the status %s', async (status, storedJson) => {
    const { getState, device } = createHarness([], storedJson);

    await expect(getState().addMod(THAW_DRAFT)).rejects.toThrow();
    expect(getState().status).toBe(status);
    expect(device.storedValues.get('custom-mods')).toBe(storedJson);
  });

  it('reads again after a failed read', async () => {
    const { getState, services } = createHarness([FROST_MOD]);
    jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

    await expect(getState().loadMods()).rejects.toThrow('I/O error');
    expect(await getState().loadMods()).toEqual([FROST_MOD]);
  });

  it('keeps its state after a failed write', async () => {
    const { getState, services } = createHarness([FROST_MOD]);
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('I/O error'));

    await expect(getState().updateMod('frost', THAW_DRAFT)).rejects.toThrow('I/O error');
    expect(getState().customMods).toEqual([FROST_MOD]);
  });

  it('refuses a mod past the limit', async () => {
    const mods = Array.from({ length: MAXIMUM_CUSTOM_MOD_COUNT }, (_, index) =>
      createMod(`Mod ${index}`, {}),
    );

    await expect(createHarness(mods).getState().addMod(THAW_DRAFT)).rejects.toThrow(ModLimitError);
  });
});

describe('deleting', () => {
  async function createHarnessWithWorlds() {
    const harness = createHarness([FROST_MOD]);
    const { addProject, library } = harness.projectsStore.getState();
    const openId = await addProject(createDraft('Open'));
    const closedId = await addProject({
      ...createDraft('Closed'),
      modIds: ['frost', 'tiny-towns'],
    });
    const editor = harness.editorStore.getState();
    await editor.openProject(openId);
    await editor.updateProjectDetails(openId, () => ({ modIds: ['frost'] }));
    await editor.saveNow();
    return { ...harness, library, openId, closedId };
  }

  it('removes the mod from open and closed worlds', async () => {
    const harness = await createHarnessWithWorlds();
    await harness.getState().deleteMod('frost');
    await harness.library.flushSaves();

    expect((await harness.library.openProject(harness.openId)).modIds).toEqual([]);
    expect((await harness.library.openProject(harness.closedId)).modIds).toEqual(['tiny-towns']);
    expect(await harness.listStoredNames()).toEqual([]);
  });

  it('keeps the mod when a world cannot be saved', async () => {
    const harness = await createHarnessWithWorlds();
    harness.device.isStorageFull = true;

    await expect(harness.getState().deleteMod('frost')).rejects.toThrow();
    await harness.library.flushSaves();
    expect(await harness.listStoredNames()).toEqual(['Frost']);
  });
});

describe('adopting', () => {
  it('adds an unknown mod as it is, and keeps the order of the stack', async () => {
    const { getState } = createHarness();
    const modIds = await getState().adoptMods(['frost', 'missing', 'lava-world'], [FROST_MOD]);

    expect(modIds).toEqual(['frost', 'lava-world']);
    expect(getState().customMods).toEqual([FROST_MOD]);
  });

  it('reuses an identical mod that has another id', async () => {
    const { getState } = createHarness([FROST_MOD]);
    const importedMod = createMod(
      'Frost',
      { age_sun: true, world_law_forever_cold: true },
      'other',
    );

    expect(await getState().adoptMods(['other'], [importedMod])).toEqual(['frost']);
    expect(getState().customMods).toEqual([FROST_MOD]);
  });

  it('adds a different mod with the same id and name once, under new ones', async () => {
    const { getState } = createHarness([FROST_MOD]);
    const importedMod = createMod('Frost', THAW_DRAFT.laws);
    const [localId] = await getState().adoptMods(['frost'], [importedMod]);

    expect(await getState().adoptMods(['frost'], [importedMod])).toEqual([localId]);
    expect(localId).not.toBe('frost');
    expect(getState().customMods).toEqual([
      FROST_MOD,
      { ...importedMod, id: localId, name: 'Frost 2' },
    ]);
  });

  it('needs no readable storage for presets', async () => {
    const { getState } = createHarness([], '{');

    expect(await getState().adoptMods(['tiny-towns'], [])).toEqual(['tiny-towns']);
  });

  it('gives imported mods names that the Mod Builder accepts', () => {
    const nameArbitrary = fc.oneof(fc.string({ unit: 'binary', size: 'medium' }), fc.string());
    return fc.assert(
      fc.asyncProperty(nameArbitrary, async (name) => {
        const { getState } = createHarness();
        const mods = [createMod(name, FROST_MOD.laws, 'a'), createMod(name, THAW_DRAFT.laws, 'b')];
        await getState().adoptMods(['a', 'b'], mods);
        const [first, second] = getState().customMods;

        expect(createModDraftSchema([second]).safeParse(first).error).toBeUndefined();
        expect(createModDraftSchema([first]).safeParse(second).error).toBeUndefined();
      }),
      { numRuns: 40 },
    );
  });
});
