import type {ServerContext} from '../../server/src/context';

export async function seedStores(_context: ServerContext): Promise<void> {}
