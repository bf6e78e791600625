import type {ServerContext} from '../../server/src/context';

export async function seedOffers(_context: ServerContext): Promise<void> {}
