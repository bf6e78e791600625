import type {LogoMark} from './illustrations/renderRetailerLogo';

export const BRANDS_BY_RETAILER_NAME: Record<
  string,
  {mark: LogoMark; color: string}
> = {
  'Harvest Lane': {mark: 'wheatEar', color: '#2A6F37'},
  'Pennywhistle Foods': {mark: 'whistle', color: '#B8540A'},
  "Marlowe's": {mark: 'monogram', color: '#7D1F3F'},
  Bluecrate: {mark: 'crate', color: '#1A529C'},
  'Juniper Grocer': {mark: 'berries', color: '#583C99'},
  Thriftbarn: {mark: 'barn', color: '#B32D2A'},
  'Northpine Market': {mark: 'pine', color: '#0D6F6D'},
  Maplecart: {mark: 'cart', color: '#C1272D'},
};
