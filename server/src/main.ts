import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { runCommand } from './runCommand.js';
import { startServer } from './server.js';

await runCommand(async () => {
  const config = parseConfig(process.env);
  await startServer(config, createLogger(config.logLevel));
});
