// A purchasing agent's trip to Tokyo. Shops and clients are fictional.

export const SAMPLE_SETTINGS = {
  baseCurrency: 'TWD',
  markupPct: '10',
  shipping: '150',
  taxPct: '5',
  roundingStep: '10',
  importCurrency: 'JPY',
  businessHeader: 'Tokyo Picks\nDa’an District, Taipei\nhello@tokyo-picks.example',
  paymentTerms: 'Half by bank transfer on order, the rest on delivery.',
};

export const SAMPLE_PRESET = {
  fromCurrency: 'USD',
  toCurrency: 'TWD',
  amount: '10',
  quantity: '2',
  markupPct: '10',
  shipping: '50',
  taxPct: '5',
  feePct: '2',
};

// `photo` names a file in photos/. Prices are in yen.
export const SAMPLE_ITEMS = [
  { photo: 'matcha', name: 'Uji matcha 40 g', price: '1980', status: 'ordered', tags: ['Tea'] },
  { photo: 'sneaker', name: 'Runner, 24.5 cm', price: '12100', status: 'sourcing', tags: ['Wear'] },
  { photo: 'lotion', name: 'Rice lotion 500 ml', price: null, tags: ['Beauty'] },
  { photo: 'bear', name: '小熊玩偶', price: '3300', status: 'arrived', tags: ['Gifts'] },
  {
    photo: 'teapot',
    name: 'Iron teapot',
    price: '8800',
    status: 'delivered',
    tags: ['Tea', 'Gifts'],
  },
  { photo: 'tote', name: 'Canvas tote', price: '2750', quantity: 2, tags: ['Wear'] },
  {
    photo: 'camera',
    name: 'Instant camera',
    price: '14300',
    status: 'ordered',
    note: 'Mint, not white.',
  },
  { photo: 'notebook', name: 'Dot-grid notebook', price: null, quantity: 3 },
];

// `items` are indexes of SAMPLE_ITEMS, priced with the defaults. `lines` are typed lines.
export const SAMPLE_QUOTES = [
  { client: 'Maple Books', ageInDays: 16, status: 'sent', items: [5] },
  { client: '青田茶屋', ageInDays: 8, status: 'sent', items: [0, 4] },
  {
    client: 'Studio Nord',
    project: 'Spring props',
    ageInDays: 6,
    status: 'accepted',
    currency: 'EUR',
    lines: [
      { description: 'Sourcing, per day', quantity: '3', unitPrice: '380' },
      { description: 'Packing and freight', unitPrice: '220' },
    ],
  },
  { client: 'Harbour Café', ageInDays: 12, status: 'sent', items: [0, 4, 5, 6] },
  {
    client: '小日子選物',
    clientAddress: '台中市西區\n美村路一段',
    project: 'Tokyo trip',
    ageInDays: 0,
    items: [0, 1, 3],
  },
];

export const SAMPLE_EXPRESSIONS = ['1980×3−10%', '2^10', '4389÷3', '12100×0.21'];

// Overrides for checking layouts with long names and 12-digit amounts.
export const LONG_SAMPLE = {
  name: 'Limited winter edition hand-finished Nanbu cast-iron teapot 南部鐵器冬季限定手工鑄鐵茶壺禮盒組',
  amount: '987654321098.76',
};
