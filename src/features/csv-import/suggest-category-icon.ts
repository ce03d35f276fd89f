import type { TransactionType } from '@/lib/transactions/transaction-type';

// Each icon is a key of categoryIcons. The first matching pattern wins.
const ICON_PATTERNS: readonly (readonly [icon: string, pattern: RegExp])[] = [
  ['shopping-cart', /grocer|supermar|supermer/i],
  ['coffee', /coffee|caf[eé]/i],
  ['utensils', /food|dining|\beat|restaurant|lunch/i],
  ['wine', /drink|\bbars?\b|alcohol/i],
  ['zap', /utilit|electric|energy/i],
  ['fuel', /fuel|petrol|\bgas\b/i],
  ['car', /\bcars?\b|\bauto|taxi|parking/i],
  ['bus-front', /transport|transit/i],
  ['plane', /travel|holiday|vacation|flight/i],
  ['house', /\brent|mortgage|hous|home/i],
  ['smartphone', /phone|mobile|internet|communication/i],
  ['receipt', /\bbills?\b|\bfees?\b|subscription/i],
  ['landmark', /\btax(es)?\b|bank|loan/i],
  ['umbrella', /insurance/i],
  ['heart-pulse', /health|medic|doctor|pharma/i],
  ['dumbbell', /\bsport|gym|fitness/i],
  ['scissors', /beauty|personal care|toiletr/i],
  ['shirt', /cloth|apparel/i],
  ['shopping-bag', /shop/i],
  ['gift', /gift|donation|charity/i],
  ['ticket', /entertain|leisure|\bfun\b/i],
  ['graduation-cap', /education|school/i],
  ['baby', /child|\bkids?\b|baby/i],
  ['paw-print', /\bpets?\b/i],
  ['briefcase', /salary|paycheck|\bwage|business|\bwork/i],
  ['trending-up', /invest|interest|dividend/i],
  ['piggy-bank', /saving/i],
];

export function suggestCategoryIcon(name: string, type: TransactionType): string {
  const [icon] = ICON_PATTERNS.find(([, pattern]) => pattern.test(name)) ?? [];
  return icon ?? (type === 'income' ? 'hand-coins' : 'tag');
}
