import * as fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';
import { SlotWriteError } from '../../../src/services/install/installErrors';
import { SlotInstaller } from '../../../src/services/install/slotInstaller';
import { FAULTS, injectFault, type Fault } from './faultInjection';
import {
  createContent,
  createInstallerHarness,
  SLOT,
  type InstallerHarness,
} from './installerHarness';

const GAIA = createContent('Gaia');
const GAIA_INSTALL = { expected: GAIA, run: (app: SlotInstaller) => app.installFiles(SLOT, GAIA) };
const MINIMUM_CALL_COUNT = 15;

/** Each scenario prepares the phone and returns the operation under test with its expected files. */
const SCENARIOS = {
  'an install before the game’s first save': () => Promise.resolve(GAIA_INSTALL),
  'an install over a world': (phone: InstallerHarness) => {
    phone.storage.saveGameWorld(SLOT, 'Avalon');
    return Promise.resolve(GAIA_INSTALL);
  },
  'a restore over a played world': async (phone: InstallerHarness) => {
    phone.storage.saveGameWorld(SLOT, 'Avalon');
    const expected = phone.readSlot();
    await phone.startApp().installFiles(SLOT, GAIA);
    phone.storage.saveGameWorld(SLOT, 'Gaia, year 200');
    const [backup] = await phone.startApp().listBackups();
    return { expected, run: (app: SlotInstaller) => app.restoreBackup(backup) };
  },
};

async function runWithFault(
  phone: InstallerHarness,
  [fault, faultIndex]: readonly [Fault, number],
  run: (app: SlotInstaller) => Promise<unknown>,
) {
  const { faultyServices, wasFaultReached } = injectFault(phone, fault, faultIndex);
  const error = await run(new SlotInstaller(faultyServices)).then(
    () => undefined,
    (reason: unknown) => reason,
  );
  phone.storage.isGrantRevoked = false;
  return { error, wasFaultReached: wasFaultReached() };
}

describe.each(Object.entries(SCENARIOS))('%s', (_, prepareScenario) => {
  it.each(FAULTS)(
    'leaves one whole world in the slot and loses none with %s at any step',
    async (fault) => {
      let faultIndex = 0;
      for (let wasFaultReached = true; wasFaultReached; faultIndex++) {
        const phone = await createInstallerHarness();
        const { expected, run } = await prepareScenario(phone);
        const original = phone.readSlot();
        const earlierBackups = await phone.readBackups();

        const outcome = await runWithFault(phone, [fault, faultIndex], run);
        wasFaultReached = outcome.wasFaultReached;
        const isInterrupted = fault === 'a process death' || fault === 'a revoked grant';
        if (isInterrupted) {
          await phone.startApp().recoverInterruptedWrites();
        }

        // An interruption after the last byte leaves the new world in place.
        const isReplaced =
          outcome.error === undefined ||
          (isInterrupted && isDeepStrictEqual(phone.readSlot(), expected));
        expect({ faultIndex, slot: phone.readSlot() }).toEqual({
          faultIndex,
          slot: isReplaced ? expected : original,
        });
        expect(await phone.readBackups()).toEqual(
          expect.arrayContaining(
            isReplaced && original.size > 0 ? [original, ...earlierBackups] : earlierBackups,
          ),
        );
      }
      expect(faultIndex).toBeGreaterThan(MINIMUM_CALL_COUNT);
    },
  );
});

it('calls a slot intact only when it is', async () => {
  const claims = new Set<boolean>();
  for (let faultIndex = 0; faultIndex < 40; faultIndex++) {
    const phone = await createInstallerHarness();
    const { run } = await SCENARIOS['an install over a world'](phone);
    const original = phone.readSlot();
    const { error } = await runWithFault(phone, ['a revoked grant', faultIndex], run);
    if (error instanceof SlotWriteError) {
      claims.add(error.isSlotIntact);
      expect(error.isSlotIntact ? [phone.readSlot()] : await phone.readBackups()).toEqual([
        original,
      ]);
    }
  }
  expect(claims).toContain(false);
});

it('keeps the game’s latest save through any sequence of faulty operations', async () => {
  const faultArbitrary = fc.tuple(fc.constantFrom(...FAULTS), fc.nat(60));
  const stepArbitrary = fc.tuple(
    fc.constantFrom('install', 'restore', 'recover', 'play'),
    faultArbitrary,
  );
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 3, maxLength: 8 }), async (steps) => {
      const phone = await createInstallerHarness();
      phone.storage.saveGameWorld(SLOT, 'Avalon');
      let savedWorld = phone.readSlot().get('map.wbox');
      for (const [stepIndex, [action, fault]] of steps.entries()) {
        if (action === 'play') {
          phone.storage.saveGameWorld(SLOT, `Played ${stepIndex}`);
          savedWorld = phone.readSlot().get('map.wbox');
          continue;
        }
        const backup = (await phone.startApp().listBackups()).at(-1);
        await runWithFault(phone, fault, (app) => {
          if (action === 'recover') {
            return app.recoverInterruptedWrites();
          }
          return action === 'restore' && backup
            ? app.restoreBackup(backup)
            : app.installFiles(SLOT, createContent(`Gaia ${stepIndex}`));
        });
        const copies = [phone.readSlot(), ...(await phone.readBackups())];
        expect(copies.map((content) => content.get('map.wbox'))).toContainEqual(savedWorld);
      }
    }),
  );
});
