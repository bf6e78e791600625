import type {Command} from 'commander';

export function registerImportCatalog(_program: Command): void {}
