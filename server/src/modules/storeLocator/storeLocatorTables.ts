import type {Generated} from 'kysely';

export interface StoreLocatorTables {
  stores: {
    id: Generated<string>;
    retailerId: string;
    /** Identifies the store across imports. */
    importKey: string | null;
    /** The retailer's store number: empty for none, null if only `importKey` can hold one. */
    externalId: Generated<string | null>;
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
