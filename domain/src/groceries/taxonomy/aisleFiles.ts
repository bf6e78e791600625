import type {AisleId} from './aisleList';
import alcohol from './aisles/alcohol.json';
import baby from './aisles/baby.json';
import bakery from './aisles/bakery.json';
import baking from './aisles/baking.json';
import beverages from './aisles/beverages.json';
import breakfast from './aisles/breakfast.json';
import candy from './aisles/candy.json';
import canned from './aisles/canned.json';
import cleaning from './aisles/cleaning.json';
import coffee from './aisles/coffee.json';
import condiments from './aisles/condiments.json';
import dairy from './aisles/dairy.json';
import deli from './aisles/deli.json';
import frozen from './aisles/frozen.json';
import grains from './aisles/grains.json';
import health from './aisles/health.json';
import home from './aisles/home.json';
import meat from './aisles/meat.json';
import paper from './aisles/paper.json';
import personalCare from './aisles/personalCare.json';
import pet from './aisles/pet.json';
import produce from './aisles/produce.json';
import snacks from './aisles/snacks.json';
import spices from './aisles/spices.json';

/** "name|synonym|synonym", or an object that maps such a string to its subtypes. */
export type TypeEntry = string | {[names: string]: TypeEntry[] | undefined};

interface AisleFile {
  /** The offer categories in which the aisle's products are listed. */
  categories: string[];
  types: TypeEntry[];
  /** Maps a type's name to the "brand|brand" that imply it. */
  brands: Record<string, string>;
}

export const AISLE_FILES: Record<Exclude<AisleId, 'other'>, AisleFile> = {
  alcohol,
  baby,
  bakery,
  baking,
  beverages,
  breakfast,
  candy,
  canned,
  cleaning,
  coffee,
  condiments,
  dairy,
  deli,
  frozen,
  grains,
  health,
  home,
  meat,
  paper,
  personalCare,
  pet,
  produce,
  snacks,
  spices,
};
