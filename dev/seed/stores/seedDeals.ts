import {formatCents} from '@cartpenny/domain';
import type {Illustration} from '../catalog/illustrations/renderOfferImage';

const DEAL_PRODUCTS: [title: string, typicalCents: number, unit?: '/lb'][] = [
  ['Strawberries, 1 lb', 300],
  ['Boneless Chicken Breast', 280, '/lb'],
  ['Whole Milk, 1 gal', 330],
  ['Large Eggs, dozen', 260],
  ['Bananas', 60, '/lb'],
  ['Ground Coffee, 12 oz', 720],
  ['Honeycrisp Apples', 190, '/lb'],
  ['Ground Beef, 85% lean', 480, '/lb'],
  ['Shredded Cheddar Cheese, 8 oz', 250],
  ['Hass Avocados', 100],
  ['Whole Wheat Bread, 20 oz', 270],
  ['Atlantic Salmon Fillets', 950, '/lb'],
  ['Salted Butter, 16 oz', 400],
  ['Baby Spinach, 5 oz', 250],
  ['Spaghetti, 16 oz', 120],
  ['Marinara Sauce, 24 oz', 240],
  ['Thick Cut Bacon, 16 oz', 550],
  ['Orange Juice, 52 fl oz', 370],
  ['Vanilla Ice Cream, 48 fl oz', 390],
  ['Frozen Pepperoni Pizza', 480],
  ['Tortilla Chips, 11 oz', 280],
  ['Paper Towels, 6 rolls', 820],
  ['Laundry Detergent, 92 fl oz', 1100],
  ['Red Seedless Grapes', 220, '/lb'],
  ['Greek Yogurt, 32 oz', 450],
  ['Sparkling Water, 12 pack', 430],
  ['Toasted Oat Cereal, 12 oz', 310],
  ['Creamy Peanut Butter, 16 oz', 260],
  ['Broccoli Crowns', 170, '/lb'],
  ['Sliced Deli Turkey', 780, '/lb'],
  ['Russet Potatoes, 5 lb bag', 320],
  ['Toilet Paper, 12 rolls', 980],
  ['Plain Bagels, 6 count', 300],
  ['Extra Virgin Olive Oil, 17 fl oz', 790],
  ['Dry Dog Food, 15 lb', 1800],
  // These also earn a seeded offer.
  ['Emberline Ground Coffee, 12 oz', 850],
  ['Casa Tavola Penne Pasta, 16 oz', 160],
  ['Meadowbell Greek Yogurt, 32 oz', 490],
];

/** A deal's image is optional, so some products have none. */
export const DEAL_ILLUSTRATIONS: Record<string, Illustration> = {
  'Strawberries, 1 lb': {color: 'red', symbol: 'strawberry'},
  Bananas: {color: 'yellow', symbol: 'bananas'},
  'Honeycrisp Apples': {color: 'green', symbol: 'apple'},
  'Hass Avocados': {color: 'green', symbol: 'avocado'},
  'Baby Spinach, 5 oz': {color: 'green', symbol: 'leaf'},
  'Boneless Chicken Breast': {color: 'orange', symbol: 'drumstick'},
  'Atlantic Salmon Fillets': {color: 'teal', symbol: 'fish'},
  'Thick Cut Bacon, 16 oz': {color: 'red', symbol: 'bacon'},
  'Whole Milk, 1 gal': {container: 'jug', color: 'blue', symbol: 'drop'},
  'Shredded Cheddar Cheese, 8 oz': {color: 'orange', symbol: 'cheese'},
  'Salted Butter, 16 oz': {color: 'blue', symbol: 'butter'},
  'Whole Wheat Bread, 20 oz': {color: 'brown', symbol: 'loaf'},
  'Plain Bagels, 6 count': {color: 'yellow', symbol: 'bagel'},
  'Ground Coffee, 12 oz': {color: 'brown', symbol: 'cup'},
  'Vanilla Ice Cream, 48 fl oz': {color: 'pink', symbol: 'iceCream'},
  'Frozen Pepperoni Pizza': {color: 'red', symbol: 'pizza'},
};

/** Returns a selection and prices that overlap with other retailers', so that there are prices to compare. */
export function createSeedDeals(
  retailerIndex: number,
): {title: string; priceText: string}[] {
  return DEAL_PRODUCTS.flatMap(
    ([title, typicalCents, unit = ''], productIndex) => {
      const variant = (productIndex * 7 + retailerIndex * 4) % 11;
      if (variant > 7) {
        return [];
      }
      const priceCents =
        Math.round((typicalCents * (0.82 + variant * 0.05)) / 10) * 10 - 1;
      const isMultiBuy = unit === '' && variant % 4 === 3 && typicalCents < 500;
      return {
        title,
        priceText: isMultiBuy
          ? `2 for $${Math.round(priceCents / 50)}`
          : formatCents(priceCents) + unit,
      };
    },
  );
}
