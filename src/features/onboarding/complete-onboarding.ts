import { type CategoryInput, insertCategory } from '@/database/categories';
import { type Database, runAtomically } from '@/database/database';
import { type InitialSettings, insertSettings } from '@/database/settings';
import { categoryColors } from '@/theme/tokens';

const defaultCategories: readonly CategoryInput[] = [
  { name: 'Food', type: 'expense', icon: 'utensils', colorHex: categoryColors.orange },
  { name: 'Transport', type: 'expense', icon: 'bus-front', colorHex: categoryColors.blue },
  { name: 'Shopping', type: 'expense', icon: 'shopping-bag', colorHex: categoryColors.purple },
  { name: 'Home', type: 'expense', icon: 'house', colorHex: categoryColors.teal },
  { name: 'Health', type: 'expense', icon: 'heart-pulse', colorHex: categoryColors.pink },
  { name: 'Leisure', type: 'expense', icon: 'ticket', colorHex: categoryColors.olive },
  { name: 'Salary', type: 'income', icon: 'briefcase', colorHex: categoryColors.cyan },
  { name: 'Other income', type: 'income', icon: 'hand-coins', colorHex: categoryColors.slate },
];

export function completeOnboarding(database: Database, settings: InitialSettings): Promise<void> {
  return runAtomically(database, async (database) => {
    await insertSettings(database, settings);
    for (const category of defaultCategories) await insertCategory(database, category);
  });
}
