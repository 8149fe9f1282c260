import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { listNeighbors } from '../../../scripts/realMaps/connectedComponents';
import { listKingdomProblems } from '../../../src/world/kingdoms/kingdomProblems';
import { getCapital } from '../../../src/world/kingdoms/kingdomWorld';
import { findModConflicts, resolveMods } from '../../../src/world/mods/modStack';
import { hasModTerrain } from '../../../src/world/mods/modTerrain';
import { createProject, type WorldProject } from '../../../src/world/project/worldProject';
import { renderGridImage } from '../../../src/world/rgbaImage';
import { runTaskSync } from '../../../src/world/task';
import { buildTemplate, getTemplateSize } from '../../../src/world/templates/buildTemplate';
import { getTemplate, TEMPLATES, type TemplateId } from '../../../src/world/templates/templates';
import { ELEVATION } from '../../../src/world/tiles/elevation';
import { getTile, TILES } from '../../../src/world/tiles/tileCatalog';
import type { Tile } from '../../../src/world/tiles/tileTypes';
import { findInvalidHeightCell } from '../generation/worldMeasurements';

const projectsById = new Map<TemplateId, WorldProject>();

function getProject(templateId: TemplateId) {
  const project =
    projectsById.get(templateId) ??
    createProject(runTaskSync(buildTemplate(getTemplate(templateId))), templateId, new Date(0));
  projectsById.set(templateId, project);
  return project;
}

function isWalkable({ elevation, kind }: Tile) {
  const isInRange = elevation >= ELEVATION.shallowWater && elevation <= ELEVATION.hills;
  return isInRange && kind !== 'wall' && kind !== 'lava';
}

/** Returns the names of the kingdoms whose capital can be reached on foot from the first one. */
function listReachableKingdoms({ tiles, width, height, kingdoms }: WorldProject) {
  const capitalCells = kingdoms.map(getCapital).map(({ x, y }) => y * width + x);
  const reachedCells = new Set([capitalCells[0]]);
  for (const cell of reachedCells) {
    for (const neighbor of listNeighbors({ width, height }, cell)) {
      if (isWalkable(TILES[tiles[neighbor]])) {
        reachedCells.add(neighbor);
      }
    }
  }
  return kingdoms
    .filter((_, index) => reachedCells.has(capitalCells[index]))
    .map(({ name }) => name);
}

it('gives every template its own id', () => {
  expect(new Set(TEMPLATES.map(({ id }) => id)).size).toBe(TEMPLATES.length);
});

describe.each(TEMPLATES.map(({ id }) => id))('%s', (templateId) => {
  it('equals its picture, which scripts/art/templateArt.ts draws', () => {
    const picture = PNG.sync.read(readFileSync(`assets/templates/${templateId}.png`));
    expect(picture.data.equals(renderGridImage(getProject(templateId)).pixels)).toBe(true);
  });

  it('has the size that its detail screen states', () => {
    const { width, height } = getProject(templateId);
    expect({ width, height }).toEqual(getTemplateSize(getTemplate(templateId)));
  });

  it('passes the check before install', () => {
    expect(listKingdomProblems(getProject(templateId))).toEqual([]);
  });

  it('has relations only between its kingdoms', () => {
    const { kingdoms, relations } = getProject(templateId);
    const relatedIds = relations.flatMap(({ a, b }) => [a, b]);
    expect(kingdoms.map(({ id }) => id)).toEqual(expect.arrayContaining(relatedIds));
  });

  it('stacks mods that do not conflict', () => {
    expect(findModConflicts(resolveMods(getProject(templateId).modIds, []))).toEqual([]);
  });

  it('keeps every height in the elevation of its tile', () => {
    expect(findInvalidHeightCell(getProject(templateId))).toBe(-1);
  });
});

it.each([
  ['chaos-realm', 'lava'],
  ['mount-cinder', 'lava'],
  ['the-outbreak', 'tumor'],
] as const)('gives %s the %s that its mod acts on', (templateId, terrainId) => {
  expect(hasModTerrain(getProject(templateId), terrainId)).toBe(true);
});

it.each([
  'four-corners',
  'the-great-wall',
  'mount-cinder',
  'rainbow-spiral',
  'the-labyrinth',
  'light-and-shadow',
] as const)('connects all capitals of %s on foot', (templateId) => {
  const project = getProject(templateId);
  expect(listReachableKingdoms(project)).toHaveLength(project.kingdoms.length);
});

it('has no path through The Great Wall other than its gate', () => {
  const project = getProject('the-great-wall');
  const tiles = project.tiles.slice();
  const gateIndex = 164 * project.width + 192;
  tiles.fill(getTile('mountains').index, gateIndex - 8, gateIndex + 8);
  expect(listReachableKingdoms({ ...project, tiles })).toEqual([
    'Gatewatch',
    'Summerwood',
    'Wallwrights',
  ]);
});

it('gives the four homelands of Four Corners the same relief', () => {
  const { heights } = getProject('four-corners');
  expect(Buffer.compare(heights, heights.slice().reverse())).toBe(0);
});
