import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { generateWorld } from '../../src/world/generation/generateWorld';
import { DEFAULT_GEN_PARAMS } from '../../src/world/generation/genParams';
import { formatSeedLink } from '../../src/world/generation/seedLink';
import { runTaskSync } from '../../src/world/task';
import { pressControl, renderApp, reportLayouts, waitForPendingWork } from './renderApp';

const LINK_PARAMS = {
  ...DEFAULT_GEN_PARAMS,
  layout: 'ring-atoll',
  size: 'small',
  rain: 7,
} as const;
const LINK = formatSeedLink('oak7', LINK_PARAMS);

async function openGenerator(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  fireEvent.press(screen.getAllByRole('button', { name: 'Create' })[0]);
  await pressControl('button', /^Generate,/);
  await pressControl('radio', 'Small');
  return app;
}

async function receiveLink(url: string) {
  const [, listener] = jest.mocked(Linking).addEventListener.mock.lastCall ?? [];
  act(() => {
    listener?.({ url });
  });
  await waitForPendingWork();
}

async function waitForPreview() {
  await waitFor(() =>
    expect(screen.queryByRole('progressbar', { name: 'Generating preview' })).toBeNull(),
  );
  await reportLayouts();
}

it('shows the land share and the size of the preview', async () => {
  await openGenerator();
  await waitForPreview();
  expect(screen.getByText(/^\d+% land · 256×256$/)).toBeOnTheScreen();
});

it('creates the world of the latest settings when the preview is out of date', async () => {
  const { repository } = await openGenerator();
  await waitForPreview();
  fireEvent.changeText(screen.getByLabelText('Seed'), ' river42 ');
  fireEvent(screen.getByRole('adjustable', { name: 'Land' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await pressControl('button', 'Create');
  await screen.findByRole('button', { name: 'Install' });

  const { project } = await repository.loadProject('project-1');
  const params = {
    ...DEFAULT_GEN_PARAMS,
    size: 'small',
    land: 55,
  } as const;
  expect(Buffer.compare(project.tiles, runTaskSync(generateWorld('river42', params)).tiles)).toBe(
    0,
  );
});

it('creates one world on a double tap', async () => {
  const { repository } = await openGenerator();
  const createButton = screen.getByRole('button', { name: 'Create' });
  fireEvent.press(createButton);
  fireEvent.press(createButton);
  await screen.findByRole('button', { name: 'Install' });
  expect(await repository.listProjects()).toHaveLength(1);
});

it('disables Create and Share seed without a seed', async () => {
  await openGenerator();
  fireEvent.changeText(screen.getByLabelText('Seed'), ' ');
  expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Share seed' })).toBeDisabled();
});

it('fills in a seed with the dice button', async () => {
  await openGenerator();
  fireEvent.changeText(screen.getByLabelText('Seed'), '');
  await pressControl('button', 'Random seed');
  expect(screen.getByLabelText('Seed')).toHaveDisplayValue(/\w+/);
});

it('stays open and names the cause when the storage is full', async () => {
  const { device } = await openGenerator();
  device.isStorageFull = true;
  await pressControl('button', 'Create');
  expect(await screen.findByText(/^Your storage is full/)).toBeOnTheScreen();
});

describe('a seed link', () => {
  it('is shared with the current seed and settings', async () => {
    const { device } = await openGenerator();
    fireEvent.changeText(screen.getByLabelText('Seed'), ' oak7 ');
    await pressControl('button', 'Share seed');
    const expectedLink = formatSeedLink('oak7', { ...DEFAULT_GEN_PARAMS, size: 'small' });
    expect(device.sharedTexts).toEqual([expect.stringContaining(expectedLink)]);
  });

  it('reports a share that failed', async () => {
    const shareText = () => Promise.reject(new Error('Busy'));
    await openGenerator({
      overrideServices: ({ shareSheet }) => ({ shareSheet: { ...shareSheet, shareText } }),
    });
    await pressControl('button', 'Share seed');
    expect(screen.getByText(/^The seed was not shared/)).toBeOnTheScreen();
  });

  it('opens the Generator, which then creates the shared world', async () => {
    const { repository } = await renderApp();
    await receiveLink(formatSeedLink('a & 100% + 世界', LINK_PARAMS));
    await pressControl('button', 'Create');
    await screen.findByRole('button', { name: 'Install' });
    const { seed, genParams } = (await repository.loadProject('project-1')).project;
    expect([seed, genParams]).toEqual(['a & 100% + 世界', LINK_PARAMS]);
  });

  it('takes effect again after a change in the open Generator', async () => {
    await renderApp();
    await receiveLink(LINK);
    await pressControl('radio', 'Pangaea');
    await receiveLink(LINK);
    expect(screen.getByRole('radio', { name: 'Ring atoll' })).toBeChecked();
  });

  it('takes effect when its message is pasted as the seed', async () => {
    await openGenerator();
    fireEvent.changeText(screen.getByLabelText('Seed'), `Try this: ${LINK}`);
    await waitForPendingWork();
    expect(screen.getByLabelText('Seed')).toHaveDisplayValue('oak7');
  });

  it.each([
    ['Update Terraquill', LINK.replace('generatorVersion=1', 'generatorVersion=2')],
    ['That link is damaged', LINK.slice(0, 60)],
  ])('keeps the typed seed and shows "%s" for %s', async (expectedTitle, url) => {
    await openGenerator();
    fireEvent.changeText(screen.getByLabelText('Seed'), 'mine');
    await receiveLink(url);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByLabelText('Seed')).toHaveDisplayValue('mine');
  });
});
