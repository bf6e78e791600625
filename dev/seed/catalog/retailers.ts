import type {Retailer} from '@cartpenny/domain';
import {createSeedId} from './seedId';

export interface SeedRetailer extends Retailer {
  aliases: string[];
}

export const SEED_RETAILERS: SeedRetailer[] = [
  {name: 'Harvest Lane', regions: ['US'], aliases: ['Harvest Lane Market']},
  {name: 'Pennywhistle Foods', regions: ['US'], aliases: ['Pennywhistle']},
  {name: "Marlowe's", regions: ['US'], aliases: ["Marlowe's Supermarket"]},
  {name: 'Bluecrate', regions: ['US'], aliases: ['Bluecrate Supercenter']},
  {
    name: 'Juniper Grocer',
    regions: ['US'],
    aliases: ['Juniper Natural Grocer'],
  },
  {name: 'Thriftbarn', regions: ['US'], aliases: ['Thriftbarn Warehouse']},
  {name: 'Northpine Market', regions: ['CA'], aliases: ['Marché Northpine']},
  {name: 'Maplecart', regions: ['CA'], aliases: ['Maplecart Foods']},
].map((retailer, index) => ({
  id: createSeedId('retailer', index + 1),
  ...retailer,
}));
