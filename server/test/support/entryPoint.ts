import { spawn } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';
import { expect, onTestFinished, vi } from 'vitest';
import { REQUIRED_ENVIRONMENT } from './config.js';

/** Runs the file at `entryPath`, relative to the server directory, in a child process. */
export function spawnEntryPoint(
  entryPath: string,
  environment: NodeJS.ProcessEnv,
  commandArguments: string[] = [],
) {
  const childProcess = spawn(
    process.execPath,
    ['--import', 'tsx', entryPath, ...commandArguments],
    {
      cwd: new URL('../..', import.meta.url),
      env: {
        ...process.env,
        ...REQUIRED_ENVIRONMENT,
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
        ...environment,
      },
    },
  );
  onTestFinished(() => {
    childProcess.kill('SIGKILL');
  });

  let output = '';
  for (const stream of [childProcess.stdout, childProcess.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const closed = once(childProcess, 'close');

  return {
    processId: childProcess.pid,
    getOutput: () => output,
    sendSignal: (signal: NodeJS.Signals) => childProcess.kill(signal),
    async waitForOutput(expectedText: string) {
      await vi.waitFor(
        () => {
          expect(output).toContain(expectedText);
        },
        { timeout: 20_000 },
      );
    },
    async waitForExitCode() {
      await closed;
      return childProcess.exitCode;
    },
  };
}

export async function startServerProcess(environment: NodeJS.ProcessEnv) {
  const serverProcess = spawnEntryPoint('src/main.ts', environment);
  await serverProcess.waitForOutput('Server listening');
  const port = Number(/"port":(\d+)/.exec(serverProcess.getOutput())?.[1]);
  const baseUrl = `http://127.0.0.1:${port}`;
  return { ...serverProcess, baseUrl, client: supertest(baseUrl) };
}
