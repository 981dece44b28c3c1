// Version 1. Amounts are decimal strings, instants are ISO 8601, and days are yyyy-MM-dd.
// Columns named searchText or ending in Key are derived by the repositories.

export const INITIAL_SCHEMA = `
CREATE TABLE AppMeta (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  baseCurrency TEXT NOT NULL,
  markupPct TEXT NOT NULL DEFAULT '0',
  shipping TEXT NOT NULL DEFAULT '0',
  taxPct TEXT NOT NULL DEFAULT '0',
  feePct TEXT NOT NULL DEFAULT '0',
  roundingStep TEXT NOT NULL DEFAULT 'exact',
  numberPrefix TEXT NOT NULL DEFAULT 'Q',
  businessHeader TEXT NOT NULL DEFAULT '',
  logoPath TEXT,
  paymentTerms TEXT NOT NULL DEFAULT '',
  quoteNotes TEXT NOT NULL DEFAULT '',
  validityDayCount INTEGER NOT NULL DEFAULT 14,
  language TEXT NOT NULL DEFAULT 'system',
  theme TEXT NOT NULL DEFAULT 'system',
  importCurrency TEXT,
  nextItemNumber INTEGER NOT NULL DEFAULT 1,
  recentCurrencies TEXT NOT NULL DEFAULT '[]',
  keypadLayout TEXT NOT NULL DEFAULT 'basic',
  angleUnit TEXT NOT NULL DEFAULT 'degrees',
  lastBackupAt TEXT,
  lastSeenVersion TEXT
);

-- The preset's rate is the RateCache row of its currency pair.
CREATE TABLE CalcPreset (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  mode TEXT NOT NULL DEFAULT 'forward',
  fromCurrency TEXT NOT NULL,
  toCurrency TEXT NOT NULL,
  amount TEXT,
  quantity TEXT NOT NULL DEFAULT '1',
  markupPct TEXT NOT NULL DEFAULT '0',
  shipping TEXT NOT NULL DEFAULT '0',
  taxPct TEXT NOT NULL DEFAULT '0',
  feePct TEXT NOT NULL DEFAULT '0'
);

CREATE TABLE RateCache (
  pair TEXT PRIMARY KEY NOT NULL,
  rate TEXT NOT NULL,
  fetchedAt TEXT NOT NULL,
  source TEXT NOT NULL
);

CREATE TABLE CalcHistory (
  id TEXT PRIMARY KEY NOT NULL,
  expression TEXT NOT NULL,
  result TEXT NOT NULL,
  unroundedResult TEXT NOT NULL,
  createdAt TEXT NOT NULL
);

CREATE TABLE Item (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  imagePath TEXT,
  thumbPath TEXT,
  price TEXT,
  currency TEXT NOT NULL,
  quantity INTEGER NOT NULL CHECK (quantity >= 1),
  includedTaxPct TEXT,
  status TEXT NOT NULL,
  note TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  searchText TEXT NOT NULL,
  nameSortKey TEXT NOT NULL,
  -- price = priceWhole + priceFraction / 10^8. SQLite sorts and sums integers exactly.
  priceWhole INTEGER GENERATED ALWAYS AS (CAST(price AS INTEGER)) STORED,
  priceFraction INTEGER GENERATED ALWAYS AS (
    CAST(substr(substr(price, instr(price || '.', '.') + 1) || '00000000', 1, 8) AS INTEGER)
  ) STORED
);
CREATE INDEX ItemByNewest ON Item (createdAt DESC);
CREATE INDEX ItemByOldest ON Item (createdAt);
CREATE INDEX ItemByName ON Item (nameSortKey);
CREATE INDEX ItemByPriceAscending ON Item (price IS NULL, currency, priceWhole, priceFraction);
CREATE INDEX ItemByPriceDescending
  ON Item (price IS NULL, currency, priceWhole DESC, priceFraction DESC);
CREATE INDEX ItemSummary ON Item (currency, quantity, priceWhole, priceFraction);
CREATE INDEX ItemByImagePath ON Item (imagePath);
CREATE INDEX ItemByThumbPath ON Item (thumbPath);

CREATE TABLE ItemTag (
  itemId TEXT NOT NULL REFERENCES Item (id) ON DELETE CASCADE,
  tag TEXT NOT NULL,
  tagKey TEXT NOT NULL,
  searchText TEXT NOT NULL,
  PRIMARY KEY (itemId, tagKey)
);
CREATE INDEX ItemTagByKey ON ItemTag (tagKey, tag);

-- The four totals are derived from the lines and unrounded, so lists never load lines.
CREATE TABLE Quote (
  id TEXT PRIMARY KEY NOT NULL,
  number TEXT NOT NULL,
  client TEXT NOT NULL,
  clientAddress TEXT NOT NULL,
  project TEXT NOT NULL,
  issueDate TEXT NOT NULL,
  validUntil TEXT NOT NULL CHECK (validUntil >= issueDate),
  paymentTerms TEXT NOT NULL,
  notes TEXT NOT NULL,
  currency TEXT NOT NULL,
  taxRate TEXT NOT NULL,
  discountType TEXT NOT NULL,
  discountValue TEXT NOT NULL,
  status TEXT NOT NULL,
  showsPhotos INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  numberKey TEXT NOT NULL UNIQUE,
  clientKey TEXT NOT NULL,
  searchText TEXT NOT NULL,
  subtotal TEXT NOT NULL,
  discount TEXT NOT NULL,
  tax TEXT NOT NULL,
  total TEXT NOT NULL
);
CREATE INDEX QuoteByCreation ON Quote (createdAt);

CREATE TABLE QuoteLine (
  id TEXT PRIMARY KEY NOT NULL,
  quoteId TEXT NOT NULL REFERENCES Quote (id) ON DELETE CASCADE,
  itemId TEXT REFERENCES Item (id) ON DELETE SET NULL,
  description TEXT NOT NULL,
  quantity TEXT NOT NULL,
  unitPrice TEXT,
  unitCost TEXT,
  includedTaxPct TEXT,
  thumbPath TEXT,
  position INTEGER NOT NULL
);
CREATE INDEX QuoteLineByQuote ON QuoteLine (quoteId, position);
CREATE INDEX QuoteLineByItem ON QuoteLine (itemId) WHERE itemId IS NOT NULL;
CREATE INDEX QuoteLineByThumbPath ON QuoteLine (thumbPath) WHERE thumbPath IS NOT NULL;

CREATE TABLE QuoteSequence (
  year INTEGER PRIMARY KEY,
  nextQuoteSeq INTEGER NOT NULL
);

-- A deleted number can lie ahead of the sequence when it was typed by hand.
CREATE TABLE DeletedQuoteNumber (numberKey TEXT PRIMARY KEY NOT NULL);

CREATE VIEW ImageReference (path) AS
  SELECT imagePath FROM Item WHERE imagePath IS NOT NULL
  UNION ALL SELECT thumbPath FROM Item WHERE thumbPath IS NOT NULL
  UNION ALL SELECT thumbPath FROM QuoteLine WHERE thumbPath IS NOT NULL
  UNION ALL SELECT logoPath FROM AppMeta WHERE logoPath IS NOT NULL
`;
