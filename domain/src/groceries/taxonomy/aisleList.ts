export const OTHER_AISLE = {id: 'other', label: 'Other'} as const;

/** In the order that a store is walked, with chilled and frozen food last. */
export const AISLES = [
  {id: 'produce', label: 'Produce'},
  {id: 'bakery', label: 'Bakery'},
  {id: 'deli', label: 'Deli'},
  {id: 'meat', label: 'Meat & seafood'},
  {id: 'breakfast', label: 'Breakfast & cereal'},
  {id: 'canned', label: 'Canned goods & soup'},
  {id: 'grains', label: 'Pasta, rice & grains'},
  {id: 'condiments', label: 'Condiments & sauces'},
  {id: 'baking', label: 'Baking'},
  {id: 'spices', label: 'Spices'},
  {id: 'snacks', label: 'Snacks'},
  {id: 'candy', label: 'Candy'},
  {id: 'coffee', label: 'Coffee & tea'},
  {id: 'beverages', label: 'Drinks'},
  {id: 'alcohol', label: 'Beer, wine & spirits'},
  {id: 'baby', label: 'Baby'},
  {id: 'personalCare', label: 'Personal care'},
  {id: 'health', label: 'Health'},
  {id: 'cleaning', label: 'Cleaning & laundry'},
  {id: 'paper', label: 'Paper & wraps'},
  {id: 'home', label: 'Home & office'},
  {id: 'pet', label: 'Pet'},
  {id: 'dairy', label: 'Dairy & eggs'},
  {id: 'frozen', label: 'Frozen'},
  OTHER_AISLE,
] as const;

export type Aisle = (typeof AISLES)[number];
export type AisleId = Aisle['id'];
