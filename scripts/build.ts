import path from 'node:path';
import {exitWithError} from '../server/src/startupError';
import {buildBackOffice} from './buildBackOffice';
import {buildServer} from './buildServer';

Promise.all([
  buildServer(path.join(__dirname, '../server/dist')),
  buildBackOffice(),
]).then(
  () => console.log('Built server/dist and backoffice/dist'),
  exitWithError,
);
