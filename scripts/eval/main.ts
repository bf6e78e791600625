import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

const EVALUATION_SUFFIX = '.eval.ts';

interface EvaluationModule {
  /** Prints its scores and resolves true if every target is met. */
  runEvaluation(dataDirectory: string): Promise<boolean>;
}

async function runEvaluations([
  dataDirectory,
  requestedName,
]: string[]): Promise<void> {
  const names = readdirSync(__dirname)
    .filter(fileName => fileName.endsWith(EVALUATION_SUFFIX))
    .map(fileName => path.basename(fileName, EVALUATION_SUFFIX));
  if (
    !dataDirectory ||
    !existsSync(dataDirectory) ||
    (requestedName && !names.includes(requestedName))
  ) {
    console.error(`usage: npm run eval -- DATA_DIRECTORY [${names.join('|')}]`);
    process.exitCode = 2;
    return;
  }
  for (const name of requestedName ? [requestedName] : names) {
    console.log(`\n## ${name}`);
    const {runEvaluation}: EvaluationModule = require(
      path.join(__dirname, name + EVALUATION_SUFFIX),
    );
    if (!(await runEvaluation(path.resolve(dataDirectory)))) {
      process.exitCode = 1;
    }
  }
}

void runEvaluations(process.argv.slice(2));
