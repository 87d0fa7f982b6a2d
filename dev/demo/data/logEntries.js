import { SUPPLIERS } from './contacts.js';

export const DELIVERIES = [
  {
    supplier: SUPPLIERS.meat,
    storageType: 'chilled',
    valueRange: [0.8, 3.8],
    orders: [
      'Chicken breast 20 kg, diced lamb 10 kg',
      'Chicken thighs 15 kg, wings 10 kg',
      'Lamb shoulder 12 kg, chicken breast 15 kg',
    ],
  },
  {
    supplier: SUPPLIERS.dairy,
    storageType: 'chilled',
    valueRange: [2.5, 6],
    orders: [
      'Yoghurt 10 kg, halloumi, lettuce, tomatoes',
      'Ayran, cheese slices, red cabbage, cucumbers',
      'Milk, butter, eggs, parsley, onions',
    ],
  },
  {
    supplier: SUPPLIERS.frozen,
    storageType: 'frozen',
    valueRange: [-22, -18.2],
    orders: [
      'Doner cones, chips 8 boxes',
      'Doner cones, burgers, cod fillets',
      'Doner cones, chips 6 boxes, scampi, calamari',
    ],
  },
  {
    supplier: SUPPLIERS.dryGoods,
    storageType: 'ambient',
    orders: [
      'Pitta, wraps, rice 20 kg',
      'Pitta, rapeseed oil 40 litres, tahini',
      'Pitta, burger buns, red lentils, chickpeas',
    ],
  },
];

export const PREP_DETAILS = [
  { item: 'Chicken shish', notes: 'Marinated, covered and dated. Red board.' },
  { item: 'Adana köfte', notes: '40 skewers, in the raw meat fridge.' },
  { item: 'Salad', notes: 'Washed and cut on the green board.' },
  { item: 'Garlic sauce', notes: 'Dated. Use within 3 days.' },
  { item: 'Hummus', notes: 'Blender washed afterwards (sesame).' },
  { item: 'Lamb shish', notes: null },
];

export const COOLED_ITEMS = [
  'Pilav rice',
  'Lentil soup',
  'İşkembe çorbası',
  'Chilli sauce',
  'Chickpeas',
];

export const WASTE_DETAILS = [
  { item: 'Doner meat', quantity: '1.5 kg', reason: 'Left on the spit at closing' },
  { item: 'Pilav rice', quantity: '6 portions', reason: 'Left in the bain-marie at closing' },
  { item: 'Cut salad', quantity: 'Half a tub', reason: 'Wilted' },
  { item: 'Yoghurt', quantity: '1 kg', reason: 'Reached its use-by date' },
  { item: 'Pitta', quantity: '1 pack', reason: 'Dropped on the floor' },
];
