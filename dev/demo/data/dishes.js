const SHARED_FRYER = 'Fried in the same oil as fish, seafood and foods with wheat, egg and milk.';

export const DISHES = [
  {
    name: 'Lamb doner in pitta',
    allergens: ['gluten', 'milk', 'soya'],
    notes: 'Wheat in the pitta. The doner has wheat rusk, milk protein and soya.',
  },
  {
    name: 'Chicken doner wrap',
    allergens: ['gluten', 'milk'],
    notes: 'Wheat wrap. Yoghurt marinade.',
  },
  { name: 'Chicken shish with salad', allergens: ['milk'], notes: 'Yoghurt marinade. No bread.' },
  {
    name: 'Lamb shish with salad',
    allergens: [],
    notes: 'Olive oil and thyme marinade. No bread. Shares the grill with pitta and halloumi.',
  },
  { name: 'Adana köfte wrap', allergens: ['gluten'], notes: 'Wheat wrap.' },
  {
    name: 'İskender kebab',
    allergens: ['gluten', 'milk', 'soya'],
    notes: 'Lamb doner (soya) on wheat bread, with butter and yoghurt.',
  },
  { name: 'Lahmacun', allergens: ['gluten'], notes: 'Wheat dough.' },
  {
    name: 'Falafel wrap',
    allergens: ['gluten', 'sesame'],
    notes: `Wheat wrap and tahini sauce. ${SHARED_FRYER}`,
  },
  { name: 'Halloumi wrap', allergens: ['gluten', 'milk'], notes: 'Wheat wrap.' },
  {
    name: 'Cheeseburger',
    allergens: ['gluten', 'eggs', 'milk', 'mustard', 'sesame', 'sulphites'],
    notes: 'Wheat bun with sesame. Egg and mustard in the sauce. Sulphites in the burger.',
  },
  {
    name: 'Spicy chicken wings',
    allergens: ['celery', 'mustard'],
    notes: 'Grilled. Celery salt and mustard in the rub.',
  },
  { name: 'Cod and chips', allergens: ['gluten', 'fish'], notes: `Wheat batter. ${SHARED_FRYER}` },
  {
    name: 'Scampi and chips',
    allergens: ['gluten', 'crustaceans'],
    notes: `Wheat breadcrumbs. ${SHARED_FRYER}`,
  },
  {
    name: 'Calamari',
    allergens: ['gluten', 'eggs', 'milk', 'molluscs'],
    notes: `Wheat, egg and milk batter. ${SHARED_FRYER}`,
  },
  {
    name: 'Chips',
    allergens: [],
    notes: 'Fried in their own fryer. Malt vinegar, if added, contains barley.',
  },
  { name: 'Pilav rice', allergens: ['gluten', 'milk'], notes: 'Made with wheat orzo and butter.' },
  {
    name: 'Lentil soup',
    allergens: ['celery', 'gluten', 'milk'],
    notes: 'Celery in the stock. Wheat flour and butter.',
  },
  {
    name: 'İşkembe çorbası',
    allergens: ['gluten', 'eggs', 'milk', 'sulphites'],
    notes:
      'Tripe soup with wheat flour, egg yolk, yoghurt and butter. Sulphites in the grape vinegar.',
  },
  {
    name: 'Hummus',
    allergens: ['sesame'],
    notes: 'Made with tahini. Pitta (wheat) is sold separately.',
  },
  { name: 'Cacık', allergens: ['milk'], notes: 'Yoghurt, cucumber and garlic.' },
  { name: 'Shepherd’s salad', allergens: [], notes: 'Dressed with olive oil and fresh lemon.' },
  {
    name: 'Garlic sauce',
    allergens: ['eggs', 'milk', 'mustard'],
    notes: 'Yoghurt and mayonnaise, which contains mustard.',
  },
  { name: 'Chilli sauce', allergens: [], notes: 'Tomato, onion and fresh chilli.' },
  {
    name: 'Baklava',
    allergens: ['gluten', 'eggs', 'milk', 'tree_nuts'],
    notes:
      'Pistachios and walnuts. Wheat and egg pastry with butter. The label says it may contain peanuts.',
  },
  {
    name: 'Peanut brownie',
    allergens: ['gluten', 'eggs', 'milk', 'peanuts', 'soya'],
    notes: 'Wheat flour. Soya lecithin in the chocolate.',
  },
];
