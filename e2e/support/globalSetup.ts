import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../dev/server/devEnvironment';
import {buildIfStale} from '../../dev/testing/buildIfStale';
import {buildBackOffice, runViteBuild} from '../../scripts/buildBackOffice';

export default async function buildWebClients(): Promise<void> {
  await Promise.all([
    buildIfStale({
      inputPaths: [
        'App.tsx',
        'app.json',
        'dev',
        'package.json',
        'src',
        'tsconfig.json',
      ],
      outputDirectory: path.join(PROJECT_DIRECTORY, 'build/browser'),
      runBuild: () => runViteBuild('dev/vite.config.mts'),
    }),
    buildIfStale({
      inputPaths: ['backoffice'],
      outputDirectory: path.join(PROJECT_DIRECTORY, 'backoffice/dist'),
      runBuild: buildBackOffice,
    }),
  ]);
}
