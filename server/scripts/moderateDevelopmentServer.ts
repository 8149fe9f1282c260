import { runModerationCommand } from '../src/moderation/runModerationCommand.js';
import { runCommand } from '../src/runCommand.js';
import { loadDevelopmentConfig } from './developmentConfig.js';

await runCommand(() => runModerationCommand(loadDevelopmentConfig()));
