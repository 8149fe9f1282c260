import { parseConfig } from './config.js';
import { runModerationCommand } from './moderation/runModerationCommand.js';
import { runCommand } from './runCommand.js';

await runCommand(() => runModerationCommand(parseConfig(process.env)));
