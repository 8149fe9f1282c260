import { extractGrid } from '../../src/world/editing/gridTransforms';
import { MapEditor } from '../../src/world/editing/mapEditor';
import { DEFAULT_NATURALISE_PARAMS } from '../../src/world/generation/sketch/naturaliseParams';
import { naturaliseProject } from '../../src/world/naturaliseProject';
import { runTaskSync } from '../../src/world/task';
import { formatGrid } from '../fakes/testWorlds';
import { performGesture, SAND_BRUSH } from './editing/editorGestures';
import { importPlayedWorld, listLosses } from './saveFormat/playedWorldFixtures';

/** The played world has land up to column 95. This draws an island in the sea at its top right. */
async function naturaliseWithNewIsland() {
  const project = await importPlayedWorld();
  const settings = { ...SAND_BRUSH, tool: 'box', isShapeFilled: true } as const;
  performGesture(new MapEditor(project), settings, { x: 104, y: 8 }, { x: 123, y: 39 });
  return {
    project,
    grid: runTaskSync(naturaliseProject(project, 'oak7', DEFAULT_NATURALISE_PARAMS)),
  };
}

it.each([
  ['land', { x: 0, y: 0, width: 96, height: 128 }],
  ['distant sea', { x: 96, y: 64, width: 32, height: 64 }],
])('keeps the %s of a played world', async (_, area) => {
  const { project, grid } = await naturaliseWithNewIsland();
  expect(extractGrid(grid, area)).toEqual(extractGrid(project, area));
});

it('removes nothing from a played world', async () => {
  const { project, grid } = await naturaliseWithNewIsland();
  expect(listLosses({ ...project, ...grid })).toEqual([]);
});

it('gives the new land of a played world shallows', async () => {
  const { grid } = await naturaliseWithNewIsland();
  expect(formatGrid(grid)[24].slice(96)).toContain('~');
});
