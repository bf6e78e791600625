import {buildBackOffice, runViteBuild} from '../../scripts/buildBackOffice';

export default async function buildWebClients(): Promise<void> {
  await Promise.all([runViteBuild('dev/vite.config.mts'), buildBackOffice()]);
}
