// Phone numbers are from the ranges that Ofcom reserves for drama.

export const SUPPLIERS = {
  meat: {
    name: 'Anatolia Halal Meats',
    contactName: 'Hasan Demir',
    phone: '01632 960114',
    email: 'orders@anatolia-meats.example',
    address: 'Unit 4, Dock Road, Saltwick',
    deliveryWeekdays: [2, 5],
    description: 'Lamb, chicken and mince',
  },
  dairy: {
    name: 'Cliff Top Dairy and Produce',
    contactName: 'Ruth Allen',
    phone: '01632 960227',
    email: 'ruth@clifftop.example',
    address: 'Cliff Top Farm, Saltwick',
    deliveryWeekdays: [1, 4],
    description: 'Yoghurt, cheese, salad and vegetables',
  },
  frozen: {
    name: 'North Quay Frozen Foods',
    contactName: 'Dean Carter',
    phone: '01632 960352',
    email: 'sales@northquay.example',
    address: '18 North Quay, Saltwick',
    deliveryWeekdays: [3],
    description: 'Doner cones, chips, burgers and seafood',
  },
  dryGoods: {
    name: 'Marmara Wholesale',
    contactName: 'Ayşe Kaya',
    phone: '07700 900418',
    email: 'ayse@marmara-wholesale.example',
    address: '7 Ropery Lane, Saltwick',
    deliveryWeekdays: [4],
    description: 'Bread, rice, oil, sauces and packaging',
  },
};

const ADVISERS = [
  {
    name: 'Saltwick Council environmental health',
    contactName: 'Food safety team',
    phone: '01632 960500',
    email: 'food.safety@saltwick-council.example',
    address: 'Town Hall, Market Square, Saltwick',
    description: 'Food safety advice and inspections',
  },
  {
    name: 'Coldharbour Refrigeration',
    contactName: 'Tom Reeves',
    phone: '07700 900731',
    email: 'tom@coldharbour.example',
    description: 'Fridge and freezer repairs',
  },
  {
    name: 'Gullwatch Pest Control',
    contactName: 'Nina Shah',
    phone: '01632 960873',
    email: 'visits@gullwatch.example',
    description: 'Pest checks every three months, and call-outs',
  },
];

export const CONTACTS = [
  ...Object.values(SUPPLIERS).map((supplier) => ({ ...supplier, type: 'supplier' })),
  ...ADVISERS.map((adviser) => ({ ...adviser, type: 'contact' })),
];
