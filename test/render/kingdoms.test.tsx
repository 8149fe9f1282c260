import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { decodeBanner } from '../../src/world/kingdoms/banner';
import type { WorldProject } from '../../src/world/project/worldProject';
import {
  createKingdom,
  createLandProject,
  createPlayedWorld,
  fillArea,
} from '../fakes/testKingdoms';
import { pressControl, renderApp, reportLayouts, waitForPendingWork } from './renderApp';

const KINGDOMS = [
  createKingdom('Avalon', 12, 12),
  createKingdom('Brill', 44, 12),
  createKingdom('Cairn', 12, 84),
];

/** The map has 100 x 100 cells, with ocean from column 64. */
async function openKingdoms(overrides: Partial<WorldProject> = {}) {
  const ocean = { x: 64, y: 0, width: 36, height: 100 };
  const project = fillArea(createLandProject(overrides), ocean, 'deep_ocean');
  const { repository } = await renderApp({ projects: [project] });
  await pressControl('button', /^Gaia, /);
  await reportLayouts();
  await pressControl('button', 'Kingdoms');
  await reportLayouts();
  return async function closeAndLoadProject() {
    await pressControl('button', 'Back');
    await pressControl('button', 'Back');
    return (await repository.loadProject(project.id)).project;
  };
}

async function openForm(buttonName: string | RegExp) {
  await pressControl('button', buttonName);
  await reportLayouts();
}

async function sendGesture(testId: string, events: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await waitForPendingWork();
}

/** In the 400 x 200 dp frame, the whole map starts at 100 dp and has 2 dp per cell. */
async function tapCell(x: number, y: number) {
  await sendGesture('map-tap', [{ state: State.ACTIVE, x: 100 + 2 * x, y: 2 * y }]);
}

async function typeName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await waitForPendingWork();
}

it('stores the name, race, banner and capital of a new kingdom', async () => {
  const closeAndLoadProject = await openKingdoms();
  await openForm('Add');
  await typeName('  Avalon ');
  await pressControl('radio', 'Orcs');
  await pressControl('radio', 'Elves');
  await pressControl('button', /^Banner,/);
  for (const optionName of ['Teal', 'Skull', 'Pointed']) {
    await pressControl('radio', optionName);
  }
  await pressControl('button', 'Done');
  await tapCell(30, 40);
  await pressControl('button', 'Save');

  const { kingdoms } = await closeAndLoadProject();
  expect(kingdoms).toMatchObject([{ name: 'Avalon', race: 'elf', capitalX: 30, capitalY: 40 }]);
  expect(decodeBanner(kingdoms[0].bannerId)).toEqual({ colorId: 10, iconId: 5, backgroundId: 1 });
  expect(screen.getByRole('button', { name: /^Gaia, .*, 1 kingdom$/ })).toBeOnTheScreen();
});

it('keeps the previous capital after a tap on water', async () => {
  const closeAndLoadProject = await openKingdoms({ kingdoms: KINGDOMS });
  await openForm(/^Avalon, /);
  await tapCell(90, 50);
  expect(screen.getByText('Capital must be on land')).toBeOnTheScreen();
  await pressControl('button', 'Save');
  expect((await closeAndLoadProject()).kingdoms).toEqual(KINGDOMS);
});

it('offers the nearest working position after a tap near another capital', async () => {
  const closeAndLoadProject = await openKingdoms({ kingdoms: KINGDOMS });
  await openForm('Add');
  await tapCell(12, 28);
  expect(screen.getByText('Too close to the capital of Avalon')).toBeOnTheScreen();
  await pressControl('button', 'Use it');
  await pressControl('button', 'Save');
  expect((await closeAndLoadProject()).kingdoms[3]).toMatchObject({ capitalX: 12, capitalY: 36 });
});

it('places the capital on the tapped cell after a pinch and a pan', async () => {
  const closeAndLoadProject = await openKingdoms();
  await openForm('Add');
  const focus = { focalX: 100, focalY: 0, scale: 1 };
  await sendGesture('map-pinch', [
    { ...focus, state: State.BEGAN },
    { ...focus, state: State.ACTIVE },
    { ...focus, scale: 2 },
  ]);
  await sendGesture('map-pan', [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0 },
    { translationX: -40 },
  ]);
  await sendGesture('map-tap', [{ state: State.ACTIVE, x: 140, y: 120 }]);
  await pressControl('button', 'Save');
  expect((await closeAndLoadProject()).kingdoms).toMatchObject([{ capitalX: 20, capitalY: 30 }]);
});

it('shows only the population of a kingdom from the game that has no species', async () => {
  const playedWorld = createPlayedWorld();
  playedWorld.kingdoms[0].speciesId = '';
  await openKingdoms({ playedWorld });
  expect(screen.getByText('40 citizens')).toBeOnTheScreen();
});

it('refuses the name of a kingdom from the game, and asks before it discards the text', async () => {
  await openKingdoms({ playedWorld: createPlayedWorld() });
  expect(screen.getByText('Orcs · 40 citizens')).toBeOnTheScreen();
  await openForm('Add');
  await pressControl('button', 'Pick a spot');
  await typeName('OLDREALM');
  await pressControl('button', 'Save');
  expect(screen.getByText('Another kingdom has this name')).toBeOnTheScreen();
  await pressControl('button', 'Back');
  await pressControl('button', 'Discard');
  expect(screen.getByText('0 of 12')).toBeOnTheScreen();
});

it('lowers the count of "Place for me" to what the land holds', async () => {
  const closeAndLoadProject = await openKingdoms({ height: 16 });
  await pressControl('button', 'Place for me');
  await pressControl('button', 'Place 4 kingdoms');
  expect(screen.getByText(/room for only 3 more kingdoms/)).toBeOnTheScreen();
  await pressControl('button', 'Place 3 kingdoms');
  expect((await closeAndLoadProject()).kingdoms).toHaveLength(3);
});

it('refuses a war inside an alliance until one side leaves it', async () => {
  const relations = [{ a: 'Avalon', b: 'Brill', state: 'allied' as const }];
  await openKingdoms({ kingdoms: KINGDOMS, relations });
  await pressControl('radio', 'Relations');
  await pressControl('button', 'Brill and Cairn, Neutral');
  await pressControl('radio', 'Allied');
  await pressControl('button', 'Avalon and Cairn, Allied');
  await pressControl('radio', 'At war');
  expect(screen.getByText(/^Avalon and Cairn are in one alliance/)).toBeOnTheScreen();
  await pressControl('button', 'Cairn leaves the alliance');
  await pressControl('button', 'Avalon and Cairn, Neutral');
  await pressControl('radio', 'At war');
  expect(screen.getByRole('button', { name: 'Cairn and Avalon, At war' })).toBeOnTheScreen();
});

it('deletes a kingdom with its relations', async () => {
  const relations = [{ a: 'Avalon', b: 'Brill', state: 'war' as const }];
  const closeAndLoadProject = await openKingdoms({ kingdoms: KINGDOMS, relations });
  await openForm('Avalon, Humans · 1 war');
  await pressControl('button', 'Delete kingdom');
  await pressControl('button', 'Delete');
  expect(await closeAndLoadProject()).toMatchObject({ kingdoms: KINGDOMS.slice(1), relations: [] });
});

it('moves a flooded capital with one tap', async () => {
  const closeAndLoadProject = await openKingdoms({ kingdoms: [createKingdom('Avalon', 80, 52)] });
  await pressControl('button', 'Move capital');
  expect((await closeAndLoadProject()).kingdoms).toMatchObject([{ capitalX: 60, capitalY: 52 }]);
});
