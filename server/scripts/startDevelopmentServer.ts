import { runCommand } from '../src/runCommand.js';
import { startServer } from '../src/server.js';
import { loadDevelopmentConfig } from './developmentConfig.js';
import { createDevelopmentLogger } from './developmentLogger.js';

await runCommand(async () => {
  const config = loadDevelopmentConfig();
  await startServer(config, createDevelopmentLogger(config.logLevel));
});
