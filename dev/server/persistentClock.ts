import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {FakeClock} from '../fakes/fakeClock';

/** Returns a clock whose offset survives a restart, since the database keeps the times that it produced. */
export function createPersistentClock(filePath: string): FakeClock {
  const clock = new FakeClock();
  clock.offsetMs = existsSync(filePath)
    ? Number(readFileSync(filePath, 'utf8'))
    : 0;
  process.on('exit', () => {
    mkdirSync(path.dirname(filePath), {recursive: true});
    writeFileSync(filePath, String(clock.offsetMs));
  });
  return clock;
}
