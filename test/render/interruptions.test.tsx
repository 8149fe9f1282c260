import { act, fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { openEditor } from './editorDriver';
import { pressControl, selectEditorAction, waitForPendingWork } from './renderApp';

type Device = Awaited<ReturnType<typeof openEditor>>['device'];

async function openZipFromAnotherApp({ documentSource }: Device) {
  const uri = documentSource.addDocument(
    new Uint8Array(readFileSync('test/fixtures/world-manifest-v1.zip')),
  );
  act(() => documentSource.openWithApp(uri));
  await waitForPendingWork();
}

it('closes a sheet when another app opens a file', async () => {
  const { device } = await openEditor();
  await selectEditorAction('Statistics');
  await openZipFromAnotherApp(device);
  expect(screen.queryByText('Statistics', { includeHiddenElements: true })).toBeNull();
});

it('returns to an unsaved form to ask before an opened file replaces it', async () => {
  const { device } = await openEditor();
  await pressControl('button', 'Mods');
  await pressControl('button', 'New mod');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Frost');
  await openZipFromAnotherApp(device);
  await pressControl('button', 'Import');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
