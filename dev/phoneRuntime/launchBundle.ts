import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {SourceMap, type SourceMapping} from 'node:module';
import {setImmediate as flushMicrotasks} from 'node:timers/promises';
import vm from 'node:vm';
import {name as appName} from '../../app.json';
import {createPhoneContext} from './phoneContext';

const FIRST_SCREEN_TEXT = 'One app for the whole grocery trip';
/** React Native bundles these but links no native side for them. A module that loads one still fails. */
const UNLINKED_MODULE_PATTERN =
  /\/(NativeSegmentFetcher|NativeUIManager|PaperUIManager|PushNotificationIOS)\.js$/;

const [platform, bundlePath = `build/phone/${platform}/main.jsbundle`] =
  process.argv.slice(2);
const sourceMapPayload = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

function formatStack(error: unknown): string {
  const sourceMap = new SourceMap(sourceMapPayload);
  const stack = String((error as Error | null)?.stack ?? error);
  return stack.replace(/<bundle>:(\d+):(\d+)/g, (_position, line, column) => {
    const entry = sourceMap.findEntry(line - 1, column - 1) as SourceMapping;
    return `${entry.originalSource}:${entry.originalLine + 1}`;
  });
}

async function launchBundle(): Promise<void> {
  assert(
    platform === 'android' || platform === 'ios',
    `platform must be android or ios, received ${platform}`,
  );
  const {globals, errors, renderedTexts} = await createPhoneContext(platform);
  async function runStep(step: () => void): Promise<void> {
    step();
    await flushMicrotasks();
    assert(errors.size === 0, [...errors].map(formatStack).join('\n'));
  }

  const code = readFileSync(bundlePath, 'utf8');
  await runStep(() =>
    vm.runInContext(code, globals, {
      filename: '<bundle>',
      displayErrors: false,
    }),
  );
  await runStep(() =>
    globals.RN$AppRegistry.runApplication(appName, {rootTag: 1, fabric: true}),
  );
  assert(
    renderedTexts.has(FIRST_SCREEN_TEXT),
    `Expected the text "${FIRST_SCREEN_TEXT}", received ${[...renderedTexts]}`,
  );

  // Metro inlines requires, so the launch evaluates few modules. The map lists all by id, after the polyfills.
  const moduleCount = [...code.matchAll(/^__d\(/gm)].length;
  const modulePaths: string[] = sourceMapPayload.sources.slice(-moduleCount);
  await runStep(() =>
    modulePaths.forEach((modulePath, moduleId) => {
      if (!UNLINKED_MODULE_PATTERN.test(modulePath)) {
        globals.__r(moduleId);
      }
    }),
  );
  console.log(`${platform}: launched a bundle of ${moduleCount} modules`);
}

// Receives the failure of `launchBundle`, and the bundle's own unhandled rejections.
process.on('uncaughtException', error => {
  console.error(`${platform}: ${formatStack(error)}`);
  process.exitCode = 1;
});
void launchBundle();
