import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

/** Resolves with the command's standard output. The rejection's message includes its standard error. */
export async function runCommand(
  command: string,
  commandArguments: string[],
): Promise<string> {
  const {stdout} = await promisify(execFile)(command, commandArguments, {
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}

export function runReactNativeCli(cliArguments: string[]): Promise<string> {
  return runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    ...cliArguments,
  ]);
}
