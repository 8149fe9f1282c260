import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { encodePngOnNode } from '../../scripts/nodePngEncoder';
import type { WorldProject } from '../../src/world/project/worldProject';
import { listSaveCandidates } from '../../src/world/saveFormat/importWorld';
import { exportWorldZip } from '../../src/world/saveFormat/worldZip';
import { createFakeApiServer, createRefusal } from '../fakes/fakeApiServer';
import { FIXED_TIME } from '../fakes/fakeServices';
import { createCommunityWorld, serveWorlds } from '../fakes/testCommunity';
import { createKingdom } from '../fakes/testKingdoms';
import { createTestProject } from '../fakes/testWorlds';
import { openLink, typeText } from './communityDriver';
import { pressControl, renderApp, reportLayouts } from './renderApp';

const WORLD = createCommunityWorld('Keys');
const FROST = {
  id: 'frost',
  name: 'Frost',
  preset: false,
  laws: {},
  createdAt: FIXED_TIME.toISOString(),
};

async function openUpload(menuItem: 'Publish' | 'Share', overrides: Partial<WorldProject> = {}) {
  const project = createTestProject(overrides);
  const app = await renderApp({ projects: [project] });
  const { server } = app.device;
  serveWorlds(server, [WORLD]);
  server.setRoute('POST /worlds', ({ body }) => ({ ...WORLD, visibility: body?.visibility }));
  await pressControl('button', /^Options for /);
  await reportLayouts();
  await pressControl('menuitem', menuItem);
  return { ...app, project, server, listUploads: () => server.listRequests('POST /worlds') };
}

async function readUploadedName(file: unknown) {
  const [save] = await listSaveCandidates(new Uint8Array(await (file as Blob).arrayBuffer()));
  return (await save.readWorld()).draft.name;
}

async function acceptRulesAndPublish() {
  await pressControl('checkbox', 'I accept the community rules');
  await pressControl('button', 'Publish');
}

async function createSharingServer() {
  const server = createFakeApiServer();
  const zipBytes = await exportWorldZip(createTestProject({ name: 'Keys', modIds: ['frost'] }), {
    slot: 1,
    customMods: [FROST],
    encodePng: encodePngOnNode,
    exportTime: FIXED_TIME,
  });
  const world = { ...WORLD, fileByteLength: zipBytes.length };
  serveWorlds(server, [world]);
  server.setRoute('GET /codes/ABCDEF', () => world);
  server.setRoute('GET /worlds/Keys/file', () => new Response(new Uint8Array(zipBytes)));
  return server;
}

it('publishes under the title, records the id and sends the link', async () => {
  const { listUploads, repository, project, device } = await openUpload('Publish');
  await typeText('Title', ' Pirate Keys ');
  await typeText('Tags', '#Ocean, ocean');
  await pressControl('button', 'Add the tag islands');
  await acceptRulesAndPublish();
  await pressControl('button', 'Send link');

  const [{ body }] = listUploads();
  expect(body).toMatchObject({ title: 'Pirate Keys', tags: 'ocean,islands', acceptsRules: 'true' });
  expect(await readUploadedName(body?.file)).toBe('Pirate Keys');
  expect((await repository.loadProject(project.id)).project).toMatchObject({
    name: project.name,
    publishedId: 'Keys',
  });
  expect(device.sharedTexts).toEqual([expect.stringContaining(WORLD.shareUrl)]);
});

it('sends nothing for an invalid form', async () => {
  const { listUploads } = await openUpload('Publish');
  await typeText('Title', 'Ab');
  await pressControl('button', 'Publish');
  await screen.findByText('A title has 3 to 40 characters.');
  await screen.findByText('Accept the community rules to publish.');
  expect(listUploads()).toEqual([]);
});

it('repeats the idempotency key after a lost response', async () => {
  const { server, listUploads } = await openUpload('Publish');
  server.setRoute('POST /worlds', () => Promise.reject(new TypeError('Network request failed')));
  await acceptRulesAndPublish();
  await screen.findByText('Can’t reach the server');
  server.setRoute('POST /worlds', () => WORLD);
  await pressControl('button', 'Retry');
  await screen.findByText('ABCDEF');
  const [firstKey, secondKey] = listUploads().map(({ headers }) => headers.get('idempotency-key'));
  expect(firstKey).toMatch(/^[\w.:-]{8,128}$/);
  expect(secondKey).toBe(firstKey);
});

it('keeps the form after a refused title, and asks before leaving', async () => {
  const { server } = await openUpload('Publish', { publishedId: 'Keys' });
  await screen.findByText('Already published as Keys');
  server.setRoute('POST /worlds', () => createRefusal(400, 'invalid_request', 'No.', 'title'));
  await typeText('Title', 'Rude title');
  await acceptRulesAndPublish();
  await screen.findByText('No.');
  await pressControl('button', 'Back');
  expect(await screen.findByText('Leave without publishing?')).toBeOnTheScreen();
});

it.each([
  ['success', WORLD, 'Keys is on your creator page'],
  ['failure', createRefusal(429, 'rate_limited', 'Wait.'), 'Your world was not uploaded. Wait.'],
])('reports the %s of an upload whose screen was left', async (_, response, expectedText) => {
  const { server, listUploads } = await openUpload('Publish');
  let sendResponse: (response: unknown) => void;
  server.setRoute('POST /worlds', () => new Promise((resolve) => (sendResponse = resolve)));
  await acceptRulesAndPublish();
  await waitFor(() => expect(listUploads()).toHaveLength(1));
  await pressControl('button', 'Back');
  await screen.findByText('Leave while it uploads?');
  await pressControl('button', 'Leave');
  act(() => sendResponse(response));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shares a world unlisted, also when its name is refused as a title', async () => {
  const { server, listUploads } = await openUpload('Share');
  server.setRoute('POST /worlds', ({ body }) =>
    body?.title
      ? createRefusal(400, 'invalid_request', 'No.', 'title')
      : { ...WORLD, visibility: 'unlisted' },
  );
  await pressControl('button', 'Get a code');
  await screen.findByText('Only people with the code can open it.');
  expect(listUploads().map(({ body }) => body?.visibility)).toEqual(['unlisted', 'unlisted']);
  expect(await readUploadedName(listUploads()[1].body?.file)).toBe('Shared world');
});

it('uploads a world with a kingdom problem only after its fix', async () => {
  await openUpload('Share', { kingdoms: [createKingdom('Atlantis', 4, 4)] });
  await screen.findByText('Fix this before you upload');
  expect(screen.getByRole('button', { name: 'Get a code' })).toBeDisabled();
  await pressControl('button', 'Remove kingdom');
  await pressControl('button', 'Get a code');
  expect(await screen.findByText('ABCDEF')).toBeOnTheScreen();
});

it('downloads the world of a code as a new project with its custom mod', async () => {
  const { repository, device } = await renderApp({ server: await createSharingServer() });
  await pressControl('button', 'Create');
  await pressControl('button', 'Enter code');
  await typeText('Code', 'ZZZZZZ');
  await pressControl('button', 'Download world');
  await screen.findByText('Code not found');
  await typeText('Code', 'ABCDEF');
  await pressControl('button', 'Download world');
  await screen.findByText('Saved in My Worlds');
  expect(await repository.listProjects()).toMatchObject([
    { summary: { name: 'Keys', source: 'community', modIds: [expect.any(String)] } },
  ]);
  expect(device.storedValues.get('custom-mods')).toContain('Frost');
});

it('opens a link in the running app, and zooms without storing a project', async () => {
  const { repository } = await renderApp({ server: await createSharingServer() });
  await openLink('terraquill://w/ZZZZZZ');
  await screen.findByText('Code not found');
  await openLink('terraquill://w/ABCDEF');
  await pressControl('button', 'Zoom into the map');
  await reportLayouts();
  await screen.findByRole('img', { name: 'Map of Keys' });
  expect(await repository.listProjects()).toEqual([]);
});

it('opens the link that started the app above Home, also when it is reported late', async () => {
  const server = await createSharingServer();
  jest
    .mocked(Linking)
    .getInitialURL.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 300, 'terraquill://w/ABCDEF')),
    );
  await renderApp({ server, firstHeading: 'Keys' });
  await pressControl('button', 'Download');
  await screen.findByText('Saved in My Worlds');
  await pressControl('button', 'Back');
  expect(await screen.findByRole('button', { name: /^Keys, 8×8/ })).toBeOnTheScreen();
});
