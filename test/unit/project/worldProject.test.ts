import { createUniqueName } from '../../../src/world/project/uniqueName';
import { markProjectUpdated } from '../../../src/world/project/worldProject';
import { createTestProject } from '../../fakes/testWorlds';

it.each([
  ['Gaia', [], 'Gaia'],
  ['Gaia', ['Gaia'], 'Gaia 2'],
  ['Gaia', ['Gaia', 'Gaia 2'], 'Gaia 3'],
  ['Apollo 11', ['Apollo 11'], 'Apollo 12'],
  ['x'.repeat(40), ['x'.repeat(40)], `${'x'.repeat(38)} 2`],
  [`${'x'.repeat(37)}🌍`, [`${'x'.repeat(37)}🌍`], `${'x'.repeat(37)} 2`],
])('makes %j unique among %j as %j', (name, usedNames, expectedName) => {
  expect(createUniqueName(name, usedNames)).toBe(expectedName);
});

it('raises updatedAt even when the clock was set back', () => {
  const project = createTestProject({ updatedAt: '2027-01-10T12:00:00.000Z' });
  expect(markProjectUpdated(project, new Date(0)).updatedAt).toBe('2027-01-10T12:00:00.001Z');
});
