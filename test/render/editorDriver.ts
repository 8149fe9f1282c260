import { act } from '@testing-library/react-native';
import type {
  GestureTouchEvent,
  LongPressGesture,
  ManualGesture,
} from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestProject, formatGrid, parseGrid } from '../fakes/testWorlds';
import { pressControl, renderApp, reportLayouts, waitForPendingWork } from './renderApp';

/** In the 400 x 800 dp workspace, each cell of this map is 200 dp wide. */
const INITIAL_ROWS = ['..', '..', 'mm', '..'];

export async function openEditor(project = createTestProject(parseGrid(INITIAL_ROWS))) {
  const app = await renderApp({ projects: [project] });
  await pressControl('button', /^Gaia, /);
  await reportLayouts();
  return {
    ...app,
    readStoredRows: async () => formatGrid((await app.repository.loadProject('project-a')).project),
  };
}

type HandlerName = 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp' | 'onTouchesCancelled';

function callHandler(
  handlerName: HandlerName,
  changedTouches: { id: number; x: number; y: number }[],
) {
  const { handlers } = getByGestureTestId('map-gesture') as ManualGesture;
  const stateManager = {
    handlerTag: 0,
    begin: jest.fn(),
    activate: jest.fn(),
    fail: jest.fn(),
    end: jest.fn(),
  };
  handlers[handlerName]?.({ changedTouches } as GestureTouchEvent, stateManager);
}

export async function sendTouch(handlerName: HandlerName, id: number, x: number, y: number) {
  callHandler(handlerName, [{ id, x, y }]);
  await waitForPendingWork();
}

export async function tapMap(x: number, y: number, fingerCount = 1) {
  const touches = Array.from({ length: fingerCount }, (_, id) => ({ id, x: x + 40 * id, y }));
  touches.forEach((touch) => callHandler('onTouchesDown', [touch]));
  touches.forEach((touch) => callHandler('onTouchesUp', [touch]));
  await waitForPendingWork();
}

export async function dragOnMap(
  [startX, startY]: [number, number],
  [endX, endY]: [number, number],
) {
  await sendTouch('onTouchesDown', 0, startX, startY);
  await sendTouch('onTouchesMove', 0, endX, endY);
  await sendTouch('onTouchesUp', 0, endX, endY);
}

export async function longPressMap(x: number, y: number) {
  await sendTouch('onTouchesDown', 0, x, y);
  const { handlers } = getByGestureTestId('map-long-press') as LongPressGesture;
  act(() => handlers.onStart?.({} as never));
  await sendTouch('onTouchesUp', 0, x, y);
}
