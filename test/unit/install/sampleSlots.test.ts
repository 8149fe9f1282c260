import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { findWorldName } from '../../../src/services/install/slotContent';

const SAMPLE_DIRECTORY = z.string().optional().parse(process.env.SAMPLE_SAVES_DIRECTORY);

(SAMPLE_DIRECTORY ? it : it.skip).each([
  ['v16-empty-tiny', 'Test 2'],
  ['v17-human-kingdom', 'Empty Sanctum'],
  ['v17-orc-kingdom-wars', 'rey de reyes logro'],
])('finds the world name in the game-written save %s', (sampleName, expectedName) => {
  const saveBytes = readFileSync(path.join(SAMPLE_DIRECTORY ?? '', sampleName, 'map.wbox'));
  expect(findWorldName(saveBytes)).toBe(expectedName);
});
