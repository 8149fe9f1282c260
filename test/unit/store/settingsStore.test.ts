import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { createSettingsStore } from '../../../src/store/settingsStore';
import { createFakeServices } from '../../fakes/fakeServices';

const VERSION_1_JSON = readFileSync(
  path.join(__dirname, '../../fixtures/settings-v1.json'),
  'utf8',
);

function createStore(storedValues: Map<string, string>) {
  return createSettingsStore(createFakeServices(undefined, storedValues).services);
}

async function readStoredSettings(storedValues: Map<string, string>) {
  const store = createStore(storedValues);
  await setImmediate();
  return store.getState().settings;
}

it('opens settings of version 1', async () => {
  expect(await readStoredSettings(new Map([['settings', VERSION_1_JSON]]))).toEqual({
    hasAdConsent: true,
    isHapticsEnabled: false,
  });
});

it.each([
  ['absent', []],
  ['damaged', [['settings', VERSION_1_JSON.slice(0, -10)]]],
  ['of an unknown version', [['settings', VERSION_1_JSON.replace('1', '2')]]],
] as [string, [string, string][]][])(
  'has no ad consent when the settings are %s',
  async (_, entries) => {
    expect(await readStoredSettings(new Map(entries))).toEqual({
      hasAdConsent: false,
      isHapticsEnabled: true,
    });
  },
);

it('applies a change that precedes the initial read to the stored settings', async () => {
  const storedValues = new Map([['settings', VERSION_1_JSON]]);
  await createStore(storedValues).getState().updateSettings({ hasAdConsent: false });
  expect(await readStoredSettings(storedValues)).toEqual({
    hasAdConsent: false,
    isHapticsEnabled: false,
  });
});
