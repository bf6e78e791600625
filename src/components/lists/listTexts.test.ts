import {formatListText} from './listTexts';

test('shared text has quantities and notes, under each store', () => {
  const items = [
    {text: 'avocados', quantity: 3, note: 'ripe'},
    {text: 'bread', quantity: 1, note: null},
    {text: 'milk', quantity: 1, note: '2 gallons'},
  ];
  const text = formatListText(
    {
      name: 'Weekly shop',
      items: items.with(2, {...items[2], retailerId: 'store'}),
    },
    id => ({store: 'Harvest Lane'})[id],
  );
  expect(text).toBe(
    'Weekly shop:\n- avocados ×3 (ripe)\n- bread\n\nHarvest Lane:\n- milk (2 gallons)',
  );
});
