import type {AisleId} from '../groceries/taxonomy/aisleList';

const GREEN = '#66bb6a30';
const AMBER = '#ffb30030';
const ORANGE = '#ff8a6530';
const RED = '#ef535026';
const PURPLE = '#ab7ae02b';
const BLUE = '#42a5f533';
const TEAL = '#26c6b92b';
const GREY = '#90a4ae30';

/** Backgrounds of food pictures. They are translucent, so they suit both themes. */
export const TINTS_BY_AISLE: Record<AisleId, string> = {
  produce: GREEN,
  bakery: AMBER,
  deli: ORANGE,
  meat: RED,
  breakfast: AMBER,
  canned: ORANGE,
  grains: AMBER,
  condiments: ORANGE,
  baking: AMBER,
  spices: ORANGE,
  snacks: AMBER,
  candy: PURPLE,
  coffee: ORANGE,
  beverages: TEAL,
  alcohol: PURPLE,
  baby: PURPLE,
  personalCare: PURPLE,
  health: TEAL,
  cleaning: TEAL,
  paper: TEAL,
  home: GREY,
  pet: ORANGE,
  dairy: BLUE,
  frozen: BLUE,
  other: GREY,
};
