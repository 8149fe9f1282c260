import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { GestureTouchEvent, ManualGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestProject, formatGrid, parseGrid } from '../fakes/testWorlds';
import { pressControl, renderApp, reportLayouts, waitForPendingWork } from './renderApp';

/** In the 400 x 800 dp workspace, each cell of this map is 200 dp wide. */
const INITIAL_ROWS = ['..', '..', 'mm', '..'];

async function openEditor() {
  const app = await renderApp({ projects: [createTestProject(parseGrid(INITIAL_ROWS))] });
  await pressControl('button', /^Gaia, /);
  await reportLayouts();
  await pressControl('radio', 'Fill');
  return {
    ...app,
    readStoredRows: async () => formatGrid((await app.repository.loadProject('project-a')).project),
  };
}

async function sendTouch(
  handlerName: 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp' | 'onTouchesCancelled',
  id: number,
  x: number,
  y: number,
) {
  const { handlers } = getByGestureTestId('map-gesture') as ManualGesture;
  const stateManager = {
    handlerTag: 0,
    begin: jest.fn(),
    activate: jest.fn(),
    fail: jest.fn(),
    end: jest.fn(),
  };
  handlers[handlerName]?.({ changedTouches: [{ id, x, y }] } as GestureTouchEvent, stateManager);
  await waitForPendingWork();
}

async function tapMap(x: number, y: number) {
  await sendTouch('onTouchesDown', 0, x, y);
  await sendTouch('onTouchesUp', 0, x, y);
}

it('fills with the tile that was chosen in a palette tab', async () => {
  const { readStoredRows } = await openEditor();
  await pressControl('tab', 'Ground');
  await pressControl('radio', 'Sand');
  await tapMap(100, 100);
  await pressControl('button', 'Back');
  expect(await readStoredRows()).toEqual(['ss', 'ss', 'mm', '..']);
});

it('shows the tile that was chosen in the sheet in the tray', async () => {
  await openEditor();
  await pressControl('button', /^All tiles/);
  await pressControl('radio', 'Red Lava');
  expect(screen.getByRole('radio', { name: 'Red Lava' })).toBeChecked();
});

it('collapses the tray to the tool row', async () => {
  await openEditor();
  await pressControl('button', 'Hide palette');
  expect(screen.getAllByRole('radio')).toHaveLength(4);
});

it('undoes and redoes with the buttons', async () => {
  const { readStoredRows } = await openEditor();
  await tapMap(100, 100);
  await tapMap(100, 500);
  for (const buttonName of ['Undo', 'Undo', 'Redo', 'Back']) {
    await pressControl('button', buttonName);
  }
  expect(await readStoredRows()).toEqual(['gg', 'gg', 'mm', '..']);
});

it('records no edit when a second finger lands', async () => {
  await openEditor();
  await pressControl('radio', 'Brush');
  await sendTouch('onTouchesDown', 0, 100, 100);
  await sendTouch('onTouchesMove', 0, 120, 100);
  await sendTouch('onTouchesDown', 1, 300, 300);
  await sendTouch('onTouchesMove', 1, 320, 320);
  await sendTouch('onTouchesUp', 1, 320, 320);
  await sendTouch('onTouchesUp', 0, 120, 100);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('draws again after the system cancelled a touch', async () => {
  const { readStoredRows } = await openEditor();
  await sendTouch('onTouchesDown', 1, 100, 100);
  await sendTouch('onTouchesCancelled', 1, 100, 100);
  await tapMap(100, 700);
  await pressControl('button', 'Back');
  expect(await readStoredRows()).toEqual(['..', '..', 'mm', 'gg']);
});

it('records no edit with the Move tool', async () => {
  await openEditor();
  await pressControl('radio', 'Move');
  await tapMap(100, 100);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('saves a stroke in progress when the app leaves the foreground', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  addEventListener.mockClear();
  const { readStoredRows } = await openEditor();
  await pressControl('radio', 'Eraser');
  await sendTouch('onTouchesDown', 0, 100, 500);
  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  await waitForPendingWork();
  expect(await readStoredRows()).toEqual(['..', '..', '..', '..']);
});

it('saves with Retry after the storage was full', async () => {
  const { device, readStoredRows } = await openEditor();
  device.isStorageFull = true;
  await tapMap(100, 700);
  await screen.findByText('Gaia is not saved');
  device.isStorageFull = false;
  await pressControl('button', 'Retry');
  expect(await readStoredRows()).toEqual(['..', '..', 'mm', 'gg']);
});
