import type {Command} from 'commander';

export function registerImportProducts(_program: Command): void {}
