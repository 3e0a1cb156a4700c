import { ModelError } from '@preread/core/model';
import { describeModelError } from '@preread/core/tasks';
import { runCompareCommand } from './compare';
import { runGuardCommand } from './guard';
import { runWriteCommand } from './write';

const COMMANDS = new Map<string, (args: string[]) => unknown>([
  ['write', runWriteCommand],
  ['guard', runGuardCommand],
  ['compare', runCompareCommand],
]);

async function runCommand([commandName = '', ...args]: string[]): Promise<void> {
  const command = COMMANDS.get(commandName);
  if (!command) throw new Error(`Usage: eval <${[...COMMANDS.keys()].join('|')}> FILE [options]`);
  await command(args);
}

runCommand(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof ModelError ? describeModelError(error) : error.message);
  process.exitCode = 1;
});
