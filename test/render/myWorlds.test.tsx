import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestProject } from '../fakes/testWorlds';
import { pressControl, renderApp, reportLayouts, waitForPendingWork } from './renderApp';

const projects = [createTestProject()];

async function openMenu() {
  await reportLayouts();
  fireEvent(await screen.findByRole('button', { name: /^Gaia, / }), 'longPress');
  await waitForPendingWork();
  await reportLayouts();
}

async function selectMenuAction(name: string) {
  await openMenu();
  await pressControl('menuitem', name);
}

it('closes the menu of a world with its Close button', async () => {
  await renderApp({ projects });
  await openMenu();
  await pressControl('button', 'Close');
  await waitFor(() => expect(screen.queryByRole('menuitem', { name: 'Rename' })).toBeNull());
});

it('shows the name, size and edit time of a world', async () => {
  await renderApp({ projects });
  expect(await screen.findByRole('button', { name: 'Gaia, 8×8 · Just now' })).toBeOnTheScreen();
});

it('leads from the empty state to the Create tab', async () => {
  await renderApp();
  fireEvent.press(screen.getAllByRole('button', { name: 'Create' })[0]);
  expect(await screen.findByRole('heading', { name: 'Create' })).toBeOnTheScreen();
});

it('loads the list on a retry after a storage error', async () => {
  await renderApp({
    projects,
    overrideServices: ({ fileStorage }) => ({
      fileStorage: {
        ...fileStorage,
        listDirectory: jest
          .fn((path: string) => fileStorage.listDirectory(path))
          .mockRejectedValueOnce(new Error('EIO')),
      },
    }),
  });
  await pressControl('button', 'Try again');
  expect(await screen.findByText('Gaia')).toBeOnTheScreen();
});

it('explains why a damaged world does not open', async () => {
  await renderApp({
    projects,
    overrideServices: ({ fileStorage }) => {
      void fileStorage.writeFile('projects/project-a/project.bin', new Uint8Array(0));
      void fileStorage.deleteFile('projects/project-a/project.previous.bin');
      return {};
    },
  });
  await pressControl('button', 'Unreadable world, File is damaged');
  expect(await screen.findByText(/its backup are both damaged/)).toBeOnTheScreen();
});

it('duplicates a world', async () => {
  await renderApp({ projects });
  await selectMenuAction('Duplicate');
  expect(await screen.findByText('Gaia 2')).toBeOnTheScreen();
});

it('says why a duplicate failed', async () => {
  const { device } = await renderApp({ projects });
  device.isStorageFull = true;
  await selectMenuAction('Duplicate');
  expect(await screen.findByText(/^No copy was made. Your storage is full/)).toBeOnTheScreen();
});

describe('the rename dialog', () => {
  async function submitName(name: string) {
    await selectMenuAction('Rename');
    fireEvent.changeText(await screen.findByLabelText('Name'), name);
    await pressControl('button', 'Save');
  }

  it('stores the trimmed name', async () => {
    const { repository } = await renderApp({ projects });
    await submitName('  Terra ');
    expect(await repository.listProjects()).toMatchObject([{ summary: { name: 'Terra' } }]);
  });

  it('refuses a blank name', async () => {
    await renderApp({ projects });
    await submitName('   ');
    expect(screen.getByText('Give the world a name')).toBeOnTheScreen();
  });

  it('keeps the typed name when the save fails', async () => {
    const { device } = await renderApp({ projects });
    device.isStorageFull = true;
    await submitName('Terra');
    expect(screen.getByText(/^Your storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Terra');
  });
});

it.each([
  ['Delete', 0],
  ['Cancel', 1],
])('after %s in the delete dialog stores %i worlds', async (buttonName, expectedCount) => {
  const { repository } = await renderApp({ projects });
  await selectMenuAction('Delete');
  await pressControl('button', buttonName);
  expect(await repository.listProjects()).toHaveLength(expectedCount);
});

it('offers a way back after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const DialogContainer = () => {
    throw new Error('Render error');
  };
  await renderApp({ projects, overrideServices: () => ({ DialogContainer }) });
  await selectMenuAction('Delete');
  await pressControl('button', 'Back to My Worlds');
  expect(await screen.findByText('Gaia')).toBeOnTheScreen();
  consoleError.mockRestore();
});
