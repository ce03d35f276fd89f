export interface PurchasePattern {
  categoryName: string;
  notes: string[];
  amountRangeMinor: [number, number];
  /** The chance of this purchase on any one day. */
  dailyChancePct: number;
  tagNames?: string[];
}

export const PURCHASE_PATTERNS: readonly PurchasePattern[] = [
  {
    categoryName: 'Food',
    notes: ['Flat white', 'Bakery', 'Café Aurora'],
    amountRangeMinor: [280, 620],
    dailyChancePct: 55,
  },
  {
    categoryName: 'Food',
    notes: ['Corner Market', 'Weekly shop'],
    amountRangeMinor: [1400, 5200],
    dailyChancePct: 24,
  },
  {
    categoryName: 'Food',
    notes: ['Lunch', 'Noodle bar'],
    amountRangeMinor: [750, 1450],
    dailyChancePct: 16,
    tagNames: ['work'],
  },
  {
    categoryName: 'Transport',
    notes: ['Tram', 'Bus', 'Bike hire', 'Train'],
    amountRangeMinor: [240, 980],
    dailyChancePct: 65,
  },
  {
    categoryName: 'Shopping',
    notes: ['Running shoes', 'Bookshop', 'Birthday gift'],
    amountRangeMinor: [1500, 8900],
    dailyChancePct: 8,
  },
  {
    categoryName: 'Home',
    notes: ['Hardware shop', 'Plants'],
    amountRangeMinor: [900, 4200],
    dailyChancePct: 4,
  },
  {
    categoryName: 'Health',
    notes: ['Pharmacy', 'Swimming pool'],
    amountRangeMinor: [550, 2800],
    dailyChancePct: 7,
  },
  {
    categoryName: 'Leisure',
    notes: ['Cinema', 'Concert', 'Museum'],
    amountRangeMinor: [1100, 4500],
    dailyChancePct: 12,
    tagNames: ['weekend'],
  },
];
