import {createDealIndex} from '../circulars';
import {runSteps} from '../common';
import {createOfferMatcher} from '../groceries';
import {EMPTY_OFFER_FILTER, filterOffers} from '../offers';

const retailers = ['Harvest Lane', 'Bluecrate', "Marlowe's"].map(name => ({
  id: name,
  name,
  regions: ['US'],
}));
const records = [
  ['Whole Milk', 'dairy', 'Harvest Lane'],
  ['Large Eggs', 'dairy', 'Bluecrate'],
  ['Sharp Cheddar', 'dairy', "Marlowe's"],
  ['Ribeye Steak', 'meat', 'Harvest Lane'],
  ['Green Tea', 'beverages', "Marlowe's"],
  ['Café Roast Coffee', 'beverages', 'Bluecrate'],
  ['Blueberries', 'produce', "Marlowe's"],
].map(([title, category, retailerId]) => ({
  id: title,
  title,
  brand: null,
  category,
  retailerId,
  retailerIds: [retailerId],
  priceText: '$1',
}));
const matcher = createOfferMatcher(records);
const dealIndex = createDealIndex(records);

test.each([
  ['dairy', ['Whole Milk', 'Large Eggs', 'Sharp Cheddar']],
  ['Dairy & Eggs', ['Whole Milk', 'Large Eggs', 'Sharp Cheddar']],
  ['eggs', ['Large Eggs']],
  ['tea', ['Green Tea']],
  ['coffee', ['Café Roast Coffee']],
  ['cafe ro', ['Café Roast Coffee']],
  ['Harvest Lane', ['Whole Milk', 'Ribeye Steak']],
  ['harv', ['Whole Milk', 'Ribeye Steak']],
  ['dairy harvest lane', ['Whole Milk']],
  ['marlowe cheese', ['Sharp Cheddar']],
  ['blue', ['Blueberries']],
  ['blue crate', ['Large Eggs', 'Café Roast Coffee']],
  ['harvest lane tea', []],
])('"%s" finds the same offers and deals', (query, expectedTitles) => {
  const offers = runSteps(
    filterOffers(
      records,
      {...EMPTY_OFFER_FILTER, query},
      {},
      retailers,
      matcher,
    ),
  );
  expect(offers.map(({title}) => title)).toEqual(expectedTitles);
  expect(dealIndex.searchDeals(query, retailers)).toEqual(offers);
});
