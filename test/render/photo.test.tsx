import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { UnreadableImageError } from '../../src/services/imageSource';
import { PermissionDeniedError } from '../../src/services/serviceErrors';
import type { RgbaImage } from '../../src/world/rgbaImage';
import { TILES } from '../../src/world/tiles/tileCatalog';
import { createPicture, parsePicture } from '../fakes/testPictures';
import { createTestProject, formatGrid, parseGrid } from '../fakes/testWorlds';
import { pressControl, renderApp, reportLayouts, selectEditorAction } from './renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  openSettings: jest.fn(),
}));

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

const STRIPES = parsePicture(['ssssgggm']);

async function openPhotoScreen(prepare?: (source: RenderedApp['device']['imageSource']) => void) {
  const app = await renderApp();
  app.device.imageSource.results.gallery = STRIPES;
  prepare?.(app.device.imageSource);
  fireEvent.press(screen.getAllByRole('button', { name: 'Create' })[0]);
  await pressControl('button', /^Photo,/);
  return app;
}

async function createWorld({ repository }: RenderedApp) {
  await pressControl('button', 'Create');
  await screen.findByRole('button', { name: 'Install' });
  const { project } = await repository.loadProject('project-1');
  return { project, tileNames: Array.from(new Set(project.tiles), (index) => TILES[index].name) };
}

it('creates a world of the chosen size in the aspect ratio of the preview', async () => {
  const app = await openPhotoScreen();
  await pressControl('button', 'Choose a picture');
  await pressControl('radio', 'Small');
  await screen.findByText('100% land · 256×32');
  const { project } = await createWorld(app);
  expect([project.width, project.height, project.source]).toEqual([256, 32, 'photo']);
});

it('creates the world of the latest settings when the preview is out of date', async () => {
  const app = await openPhotoScreen();
  await pressControl('button', 'Choose a picture');
  await screen.findByText(/% land/);
  await pressControl('radio', 'Height map');
  fireEvent.press(screen.getByRole('switch', { name: 'Invert' }));
  expect((await createWorld(app)).tileNames).toEqual(['Deep Ocean', 'Sand', 'High Soil']);
});

it('gives a key colour the tile that the user picks', async () => {
  const app = await openPhotoScreen();
  await pressControl('button', 'Choose a picture');
  await pressControl('radio', 'Colour key');
  await pressControl('button', 'Colour #f7e898, 50%, Sand');
  await pressControl('radio', 'Red Lava');
  expect((await createWorld(app)).tileNames).toEqual(['Red Lava', 'Grass (low)', 'Mountains']);
});

it('opens Settings from the prompt for a denied camera', async () => {
  await openPhotoScreen(({ results }) => (results.camera = new PermissionDeniedError('camera')));
  await pressControl('button', 'Take a photo');
  await pressControl('button', 'Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

it.each<[string, RgbaImage | Error]>([
  ['That file is not a readable picture', new UnreadableImageError('notes.txt')],
  ['That picture is empty', parsePicture(['_'])],
  ['No picture arrived', new Error('No camera app')],
])('keeps the previous picture and says "%s"', async (message, result) => {
  await openPhotoScreen(({ results }) => (results.camera = result));
  await pressControl('button', 'Choose a picture');
  await pressControl('button', 'Take another photo');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await screen.findByText(/384×48$/)).toBeOnTheScreen();
});

it('shows the picture that was chosen before Android restarted the app', async () => {
  await openPhotoScreen((source) => (source.pendingImage = STRIPES));
  expect(await screen.findByText(/384×48$/)).toBeOnTheScreen();
});

describe('an overlay', () => {
  async function openOverlay() {
    const app = await renderApp({ projects: [createTestProject(parseGrid(['llhh', 'llhh']))] });
    app.device.imageSource.results.gallery = parsePicture(['gg', 'g_']);
    await pressControl('button', /^Gaia,/);
    await reportLayouts();
    await selectEditorAction('Add a photo');
    await pressControl('button', 'Choose a picture');
    await screen.findByText(/% land/);
    await reportLayouts();
    return app;
  }

  async function expectSavedRows({ repository }: RenderedApp, expectedRows: string[]) {
    await pressControl('button', /^Back/);
    await waitFor(async () =>
      expect(formatGrid((await repository.loadProject('project-a')).project)).toEqual(expectedRows),
    );
  }

  it('is taken back by one undo', async () => {
    const app = await openOverlay();
    const { project } = await app.repository.loadProject('project-a');
    await pressControl('button', 'Apply');
    await pressControl('button', 'Undo');
    await expectSavedRows(app, formatGrid(project));
  });

  it('is applied where it was dragged to', async () => {
    const app = await openOverlay();
    act(() => fireGestureHandler(getByGestureTestId('picture-pan'), [{}, { translationX: 300 }]));
    await pressControl('button', 'Apply');
    await expectSavedRows(app, ['llGG', 'llGh']);
  });

  it('is moved by screen reader actions', async () => {
    const app = await openOverlay();
    for (let actionCount = 0; actionCount < 5; actionCount++) {
      fireEvent(screen.getByLabelText('Picture on the map'), 'accessibilityAction', {
        nativeEvent: { actionName: 'moveLeft' },
      });
    }
    await pressControl('button', 'Apply');
    await expectSavedRows(app, ['gghh', 'glhh']);
  });
});

it('turns a logo on white into an island without a change of mode', async () => {
  const isInside = (position: number) => position >= 12 && position < 28;
  const logo = createPicture(40, 40, (x, y) =>
    isInside(x) && isInside(y) ? [40, 160, 60] : [255, 255, 255],
  );
  await openPhotoScreen((source) => (source.results.gallery = logo));
  await pressControl('button', 'Choose a picture');
  expect(await screen.findByText('16% land · 384×384')).toBeOnTheScreen();
});
