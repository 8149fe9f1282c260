import { act, screen } from '@testing-library/react-native';
import { createRefusal } from '../fakes/fakeApiServer';
import { createChallenge, createKingdomRule, TODAY } from '../fakes/testChallenges';
import { createChallengeProject, createChallengeServer } from './challengeDriver';
import { pressControl, renderApp, waitForPendingWork } from './renderApp';

async function openChallenge(options: Parameters<typeof renderApp>[0] = {}) {
  const server = options.server ?? createChallengeServer();
  const app = await renderApp({ ...options, server });
  await pressControl('tab', 'Challenge');
  return { ...app, server };
}

async function restartOffline(options: Parameters<typeof renderApp>[0] = {}) {
  const storedValues = new Map<string, string>();
  const { server } = await openChallenge({ storedValues });
  await screen.findByText('At least 25% sand');
  screen.unmount();
  server.setConnected(false);
  return openChallenge({ ...options, server, storedValues });
}

afterEach(() => jest.restoreAllMocks());

it('shows the rules, streak, scoring and leaders without registering', async () => {
  const { server } = await openChallenge();
  expect(await screen.findByText('Use Total Chaos')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak: 2 days. Submit today to make it 3')).toBeOnTheScreen();
  expect(screen.getByText(/^Precision: each rule/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Rank \d/)).toHaveLength(5);
  expect(server.listRequests('POST /auth/device')).toEqual([]);
});

it('counts down by the server’s clock and loads the next day at 00:00 UTC', async () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  let deviceTime = new Date('2020-05-05T05:00:00.000Z');
  const { server } = await openChallenge({
    server: createChallengeServer(createChallenge({ serverTime: `${TODAY}T23:58:00.000Z` })),
    projects: [createChallengeProject()],
    overrideServices: () => ({ clock: { getCurrentTime: () => deviceTime } }),
  });
  await screen.findByText('New challenge in 2 min');
  const nextChallenge = createChallenge({ date: '2027-01-11', rules: [createKingdomRule(7)] });
  server.setRoute('GET /challenge/today', () => nextChallenge);

  deviceTime = new Date('2020-05-05T05:02:00.000Z');
  act(() => setIntervalSpy.mock.calls.forEach(([callback]) => callback()));

  expect(await screen.findByText('Exactly 7 kingdoms')).toBeOnTheScreen();
  expect(screen.getByText('Start')).toBeOnTheScreen();
  expect(screen.getByText(/^Its challenge has ended/)).toBeOnTheScreen();
});

it('opens the editor on a new world for today, and then offers Continue', async () => {
  const { repository } = await openChallenge();
  await pressControl('button', 'Start');
  await screen.findByLabelText(/^Challenge\. At least 25% sand/);
  await pressControl('button', 'Back');
  expect(await screen.findByText('Continue')).toBeOnTheScreen();
  expect((await repository.loadProject('project-1')).project).toMatchObject({
    name: 'Challenge 10 Jan',
    challengeDate: TODAY,
  });
});

it('names each failing rule and uploads nothing', async () => {
  const { server } = await openChallenge({
    projects: [createChallengeProject({ kingdoms: [], modIds: [] })],
  });
  await pressControl('button', 'Submit');
  expect(
    await screen.findByText('Exactly 2 kingdoms (yours: 0 of 2)\nUse Total Chaos (yours: Off)'),
  ).toBeOnTheScreen();
  expect(server.listRequests('POST /challenge/submit')).toEqual([]);
});

it('shows the score, the streak and a rank outside the top 50 after a submission', async () => {
  const { server } = await openChallenge({ projects: [createChallengeProject()] });
  await pressControl('button', 'Submit');
  expect(await screen.findByText('640 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rank 77, Player 77 (you), 923 points')).toBeOnTheScreen();
  expect(server.listRequests('POST /challenge/submit')).toMatchObject([{ body: { date: TODAY } }]);
  await pressControl('button', 'Back');
  expect(screen.getByLabelText(/^Streak: 3 days\. Come back tomorrow/)).toBeOnTheScreen();
});

it('shows the server’s refusal', async () => {
  const { server } = await openChallenge({ projects: [createChallengeProject()] });
  server.setRoute('POST /challenge/submit', () =>
    createRefusal(409, 'challenge_ended', 'That challenge has ended.'),
  );
  await pressControl('button', 'Submit');
  expect(await screen.findByText('That challenge has ended.')).toBeOnTheScreen();
});

it('sends a submission that failed offline only on Retry', async () => {
  const { server } = await openChallenge({ projects: [createChallengeProject()] });
  await screen.findByText('Submit');
  server.setConnected(false);
  await pressControl('button', 'Submit');
  await screen.findByText('Can’t reach the server');
  server.setConnected(true);
  await waitForPendingWork();
  expect(server.listRequests('POST /challenge/submit')).toEqual([]);
  await pressControl('button', 'Retry');
  expect(await screen.findByText('640 points')).toBeOnTheScreen();
});

it('judges a world offline by the stored rules', async () => {
  await restartOffline({ projects: [createChallengeProject()] });
  expect(await screen.findByLabelText('At least 25% sand: 25%, met')).toBeOnTheScreen();
  expect(screen.getByText('Can’t reach the server')).toBeOnTheScreen();
});

it('does not offer the stored rules of an earlier day', async () => {
  const clock = { getCurrentTime: () => new Date('2027-01-11T00:00:00.000Z') };
  await restartOffline({ overrideServices: () => ({ clock }) });
  expect(await screen.findByText('No rules yet')).toBeOnTheScreen();
  expect(screen.queryByText('Start')).toBeNull();
});
