import { screen, waitFor } from '@testing-library/react-native';
import type { WorldProject } from '../../src/world/project/worldProject';
import { createChallenge } from '../fakes/testChallenges';
import { createTestProject } from '../fakes/testWorlds';
import { createChallengeProject, createChallengeServer } from './challengeDriver';
import { tapMap } from './editorDriver';
import { pressControl, renderApp, reportLayouts } from './renderApp';

async function openWorld(project: WorldProject, server = createChallengeServer()) {
  const app = await renderApp({ projects: [project], server });
  await pressControl('button', /^Gaia, /);
  await reportLayouts();
  return { ...app, server };
}

it('makes no request for a world that is not a challenge entry', async () => {
  const { server } = await openWorld(createTestProject());
  expect(server.listRequests('GET /challenge/today')).toEqual([]);
});

it('updates the progress after a stroke and after its undo', async () => {
  await openWorld(createChallengeProject());
  await pressControl('button', /^Challenge\. At least 25% sand: 25%, met/);
  await pressControl('button', 'Paint with Sand');
  await tapMap(200, 400);
  expect(await screen.findByLabelText(/^Challenge\. At least 25% sand: 2[67]/)).toBeOnTheScreen();
  await pressControl('button', 'Undo');
  expect(await screen.findByLabelText(/^Challenge\. At least 25% sand: 25%/)).toBeOnTheScreen();
});

it('leads from a rule to its screen, and follows the change', async () => {
  await openWorld(createChallengeProject({ modIds: [] }));
  await pressControl('button', /Use Total Chaos: Off, not met$/);
  await pressControl('button', 'Open Mods');
  await pressControl('checkbox', 'Total Chaos');
  await pressControl('button', 'Back');
  expect(await screen.findByLabelText(/^Challenge.*Use Total Chaos: On, met$/)).toBeOnTheScreen();
});

it('shows the expected score and submits from the checklist', async () => {
  await openWorld(createChallengeProject());
  await pressControl('button', /^Challenge\. /);
  expect(screen.getByText('Worth 640 points')).toBeOnTheScreen();
  await pressControl('button', 'Submit');
  expect(await screen.findByText('640 points')).toBeOnTheScreen();
  await pressControl('button', 'Back');
  expect(screen.queryByText('Worth 640 points')).toBeNull();
});

it('enters the world of an earlier day in today’s challenge', async () => {
  await openWorld(createChallengeProject({ challengeDate: '2027-01-09' }));
  await pressControl('button', 'Challenge ended');
  await pressControl('button', 'Use it for today');
  expect(await screen.findByText('Worth 640 points')).toBeOnTheScreen();
});

it('keeps the world of an earlier day as a normal world', async () => {
  const { repository } = await openWorld(createChallengeProject({ challengeDate: '2027-01-09' }));
  await pressControl('button', 'Challenge ended');
  await pressControl('button', 'Keep as a normal world');
  await pressControl('button', 'Back');
  await waitFor(async () =>
    expect((await repository.loadProject('project-a')).project.challengeDate).toBeUndefined(),
  );
});

it('offers a retry while the rules are unknown', async () => {
  const server = createChallengeServer();
  server.setRoute('GET /challenge/today', () => new Response(null, { status: 503 }));
  await openWorld(createChallengeProject(), server);
  await pressControl('button', 'Challenge rules unavailable');
  server.setRoute('GET /challenge/today', () => createChallenge());
  await pressControl('button', 'Retry');
  expect(await screen.findByText('Worth 640 points')).toBeOnTheScreen();
});
