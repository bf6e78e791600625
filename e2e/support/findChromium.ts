import {existsSync} from 'node:fs';
import path from 'node:path';
import {readDevEnvironment} from '../../dev/server/devEnvironment';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  'chrome.exe',
];

const INSTALL_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/opt/google/chrome/chrome',
  '/snap/bin/chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  'C:\\Program Files (x86)\\Google\\Chrome\\Application\\chrome.exe',
];

export function findChromium(): string {
  const {CHROMIUM_PATH} = readDevEnvironment();
  const searchPaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    );
  const executablePath = (
    CHROMIUM_PATH ? [CHROMIUM_PATH] : [...searchPaths, ...INSTALL_PATHS]
  ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium or Chrome was not found: install one, or set CHROMIUM_PATH in .env to its executable.',
    );
  }
  return executablePath;
}
