import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { longPressMap, openEditor, sendTouch, tapMap } from './editorDriver';
import { pressControl, selectEditorAction, waitForPendingWork } from './renderApp';

async function openEditorWithFill() {
  const app = await openEditor();
  await pressControl('radio', 'Fill');
  return app;
}

it('fills with the tile that was chosen in a palette tab', async () => {
  const { readStoredRows } = await openEditorWithFill();
  await pressControl('tab', 'Ground');
  await pressControl('radio', 'Sand');
  await tapMap(100, 100);
  await pressControl('button', 'Back');
  expect(await readStoredRows()).toEqual(['ss', 'ss', 'mm', '..']);
});

it('shows the tile that was found by search in the tray', async () => {
  await openEditorWithFill();
  await pressControl('button', /^All tiles/);
  fireEvent.changeText(screen.getByLabelText('Search'), 'LAVA red');
  await pressControl('radio', 'Red Lava');
  expect(screen.getByRole('radio', { name: 'Red Lava' })).toBeChecked();
});

it('collapses the tray to the tool row', async () => {
  await openEditorWithFill();
  await pressControl('button', 'Hide palette');
  expect(screen.getAllByRole('radio')).toHaveLength(6);
});

it('undoes and redoes with the buttons', async () => {
  const { readStoredRows } = await openEditorWithFill();
  await tapMap(100, 100);
  await tapMap(100, 500);
  for (const buttonName of ['Undo', 'Undo', 'Redo', 'Back']) {
    await pressControl('button', buttonName);
  }
  expect(await readStoredRows()).toEqual(['gg', 'gg', 'mm', '..']);
});

it('records no edit when a second finger lands', async () => {
  await openEditorWithFill();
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
  const { readStoredRows } = await openEditorWithFill();
  await sendTouch('onTouchesDown', 1, 100, 100);
  await sendTouch('onTouchesCancelled', 1, 100, 100);
  await tapMap(100, 700);
  await pressControl('button', 'Back');
  expect(await readStoredRows()).toEqual(['..', '..', 'mm', 'gg']);
});

it('records no edit with the Move tool', async () => {
  await openEditorWithFill();
  await selectEditorAction('Move');
  await tapMap(100, 100);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('saves a stroke in progress when the app leaves the foreground', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  addEventListener.mockClear();
  const { readStoredRows } = await openEditorWithFill();
  await pressControl('radio', 'Eraser');
  await sendTouch('onTouchesDown', 0, 100, 500);
  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  await waitForPendingWork();
  expect(await readStoredRows()).toEqual(['..', '..', '..', '..']);
});

it('saves with Retry after the storage was full', async () => {
  const { device, readStoredRows } = await openEditorWithFill();
  device.isStorageFull = true;
  await tapMap(100, 700);
  await screen.findByText('Gaia is not saved');
  device.isStorageFull = false;
  await pressControl('button', 'Retry');
  expect(await readStoredRows()).toEqual(['..', '..', 'mm', 'gg']);
});

it('undoes on a tap of two fingers and redoes on a tap of three', async () => {
  const { readStoredRows } = await openEditorWithFill();
  await tapMap(100, 100);
  await tapMap(100, 500);
  for (const fingerCount of [2, 2, 3]) {
    await tapMap(100, 700, fingerCount);
  }
  await pressControl('button', 'Back');
  expect(await readStoredRows()).toEqual(['gg', 'gg', 'mm', '..']);
});

it('keeps redo when a late second finger turns a stroke into a pinch', async () => {
  await openEditor();
  await tapMap(100, 100);
  await pressControl('button', 'Undo');
  await sendTouch('onTouchesDown', 0, 100, 100);
  await sendTouch('onTouchesMove', 0, 300, 100);
  await sendTouch('onTouchesDown', 1, 300, 300);
  await sendTouch('onTouchesUp', 1, 300, 300);
  await sendTouch('onTouchesUp', 0, 300, 100);
  expect(screen.getByRole('button', { name: 'Redo' })).toBeEnabled();
});

it('shows the tile of a long press in the palette', async () => {
  await openEditor();
  await longPressMap(100, 500);
  expect(screen.getByRole('radio', { name: 'Mountains' })).toBeChecked();
});

it('renders nothing while a finger moves', async () => {
  const { getRenderCount } = await openEditor();
  await sendTouch('onTouchesDown', 0, 100, 100);
  const renderCount = getRenderCount();
  await sendTouch('onTouchesMove', 0, 300, 300);
  await sendTouch('onTouchesMove', 0, 100, 500);
  expect(getRenderCount()).toBe(renderCount);
});
