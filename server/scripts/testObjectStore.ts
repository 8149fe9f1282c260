// Runs the file contract suite on a temporary SeaweedFS. Its master delays writes for about 15
// seconds after it starts, which is most of the time that this takes.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CreateBucketCommand } from '@aws-sdk/client-s3';
import { createS3Client } from '../src/files/s3FileStore.js';
import { runCommand } from '../src/runCommand.js';
import { waitUntilResolved } from './waitUntilResolved.js';

/** SeaweedFS takes four ports from this one, and four more that are 10,000 higher. */
const FIRST_PORT = Number(process.env.SEAWEEDFS_PORT ?? 8333);
const S3_CONFIG = {
  endpoint: `http://127.0.0.1:${FIRST_PORT}`,
  region: 'us-east-1',
  bucket: 'terraquill-test',
  accessKeyId: randomUUID(),
  secretAccessKey: randomUUID(),
};

function listWeedArguments(directory: string): string[] {
  const options = {
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 256,
    'master.port': FIRST_PORT + 1,
    'volume.port': FIRST_PORT + 2,
    'filer.port': FIRST_PORT + 3,
    'filer.localSocket': path.join(directory, 'filer.sock'),
    s3: true,
    's3.ip.bind': '127.0.0.1',
    's3.port': FIRST_PORT,
    's3.port.iceberg': 0,
    's3.localSocket': path.join(directory, 's3.sock'),
  };
  return ['server', ...Object.entries(options).map(([name, value]) => `-${name}=${String(value)}`)];
}

async function runSuite(directory: string): Promise<void> {
  const weed = spawn(process.env.WEED_PATH ?? 'weed', listWeedArguments(directory), {
    cwd: directory,
    stdio: ['ignore', 'ignore', 'pipe'],
    env: {
      AWS_ACCESS_KEY_ID: S3_CONFIG.accessKeyId,
      AWS_SECRET_ACCESS_KEY: S3_CONFIG.secretAccessKey,
      PATH: process.env.PATH,
    },
  });
  await once(weed, 'spawn').catch(() => {
    throw new Error('Could not start SeaweedFS: put weed on PATH, or set WEED_PATH');
  });
  let log = '';
  weed.stderr.on('data', (chunk) => (log += String(chunk)));
  const closed = once(weed, 'close');
  try {
    const client = createS3Client(S3_CONFIG);
    await Promise.race([
      waitUntilResolved(() => client.send(new CreateBucketCommand({ Bucket: S3_CONFIG.bucket }))),
      closed.then(() => Promise.reject(new Error(`SeaweedFS exited:\n${log}`))),
    ]);
    const vitest = spawn('vitest', ['run', 'test/fileStore.test.ts'], {
      stdio: 'inherit',
      env: { ...process.env, TEST_S3_CONFIG: JSON.stringify(S3_CONFIG) },
    });
    await once(vitest, 'close');
    process.exitCode = vitest.exitCode ?? 1;
  } finally {
    // The data is discarded, so the slow graceful shutdown has no use.
    weed.kill('SIGKILL');
    await closed;
  }
}

await runCommand(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'terraquill-s3-'));
  try {
    await runSuite(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
});
