import type {Generated} from 'kysely';

export interface StoreLocatorTables {
  stores: {
    id: Generated<string>;
    retailerId: string;
    /** Identifies the store across imports. */
    importKey: string | null;
    name: string;
    address: string;
    city: string;
    state: string;
    postalCode: string;
    region: string;
    lat: number;
    lng: number;
  };
}
