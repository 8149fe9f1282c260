import { getInstallSteps } from '../../../src/world/saveFormat/installSteps';
import { formatReadme } from '../../../src/world/saveFormat/readme';

describe.each(['android', 'usb', 'ios', 'pc'] as const)('the install steps for %s', (target) => {
  const steps = getInstallSteps(target, 12, 'Gaia-save12.zip');
  const findStepIndex = (pattern: RegExp) => steps.findIndex((step) => pattern.test(step));

  it('name the zip', () => {
    expect(steps).toContainEqual(expect.stringContaining('Gaia-save12.zip'));
  });

  it('close the game, then rename the old slot, then copy the new one', () => {
    const closeIndex = findStepIndex(/close WorldBox/i);
    const renameIndex = findStepIndex(/save12 .* rename/);

    expect(closeIndex).toBeGreaterThanOrEqual(0);
    expect(renameIndex).toBeGreaterThan(closeIndex);
    expect(findStepIndex(/^Copy .* save12 /)).toBeGreaterThan(renameIndex);
  });

  it('end with loading the slot', () => {
    expect(steps.at(-1)).toContain('slot 12');
  });
});

it.each(['android', 'usb'] as const)('names the game’s Android directory for %s', (target) => {
  expect(getInstallSteps(target, 1, 'Gaia-save1.zip')).toContainEqual(
    expect.stringContaining('Android/data/com.mkarpenko.worldbox/files/saves'),
  );
});

it('sends the zip to a computer on iOS', () => {
  expect(getInstallSteps('ios', 1, 'Gaia-save1.zip')[0]).toContain('to a computer');
});

it('marks the USB route as unconfirmed in the README', () => {
  expect(formatReadme('Gaia', 1)).toMatch(/OVER USB\r\n.*not confirmed/);
});
