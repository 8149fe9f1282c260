import { Command } from 'commander';
import { runProgram } from '../runProgram';
import { addGenerateCommand } from './generateCommand';
import { addImportCommand } from './importCommand';
import { addPhotoCommand } from './photoCommand';
import { addRealMapCommands } from './realMapCommands';

function writeSingleLine(message: string, write: (text: string) => void): void {
  write(`${message.trim().replace(/\s*[\r\n]\s*/g, ' ')}\n`);
}

const program = new Command('world')
  .description('Make a world zip with the code that the app runs.')
  .configureOutput({ outputError: writeSingleLine });

addGenerateCommand(program);
addRealMapCommands(program);
addPhotoCommand(program);
addImportCommand(program);

runProgram(program);
