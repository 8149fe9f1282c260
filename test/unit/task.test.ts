import { runTask, runTaskSync, TaskCancelledError, type Task } from '../../src/world/task';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each of the four steps takes longer than a time slice. */
function* createSlowTask(): Task<string> {
  for (let step = 1; step <= 4; step++) {
    jest.setSystemTime(Date.now() + 50);
    yield step / 4;
  }
  return 'result';
}

it('returns the result when run synchronously', () => {
  expect(runTaskSync(createSlowTask())).toBe('result');
});

it('reports progress after each time slice', async () => {
  const progressValues: number[] = [];
  void runTask(createSlowTask(), { onProgress: (progress) => progressValues.push(progress) });
  await jest.runAllTimersAsync();
  expect(progressValues).toEqual([0.25, 0.5, 0.75, 1]);
});

it('rejects when its signal is aborted between two slices', async () => {
  const abortController = new AbortController();
  const result = runTask(createSlowTask(), { signal: abortController.signal }).catch(
    (error: unknown) => error,
  );
  abortController.abort();
  await jest.runAllTimersAsync();
  expect(await result).toBeInstanceOf(TaskCancelledError);
});
