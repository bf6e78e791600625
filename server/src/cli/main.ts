import {Command} from 'commander';
import {loadEnvironmentFile} from '../config';
import {exitWithError} from '../startupError';
import {registerCheckServices} from './checkServices';
import {registerExtractReceipts} from './extractReceipts';
import {registerFinishRestore} from './finishRestore';
import {registerImportCatalog} from './importCatalog';
import {registerImportProducts} from './importProducts';
import {registerReconcilePayouts} from './reconcilePayouts';
import {registerStaffCommands} from './staffCommands';
import {registerUpdateBlocklist} from './updateBlocklist';
import {registerVerifyLedger} from './verifyLedger';

loadEnvironmentFile();

const program = new Command('npm run cli --').description(
  'Cartpenny operator commands',
);
registerStaffCommands(program);
registerImportCatalog(program);
registerImportProducts(program);
registerUpdateBlocklist(program);
registerVerifyLedger(program);
registerFinishRestore(program);
registerReconcilePayouts(program);
registerExtractReceipts(program);
registerCheckServices(program);
program.parseAsync().catch(exitWithError);
