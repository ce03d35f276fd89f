import { screen } from '@testing-library/react-native';

import { addTransaction } from '@test/database';
import { openTab, pressButton, pressByRole } from '@test/interactions';
import { renderApp } from '@test/render-app';

test('acceptance 9: deleting Food requires a replacement, and its three entries move to it', async () => {
  await renderApp({
    url: '/settings',
    seed: async (database) => {
      for (const amountMinor of [100, 200, 300])
        await addTransaction(database, { categoryName: 'Food', amountMinor });
    },
  });

  await pressButton('Categories, 8');
  await pressButton('Food');
  await pressButton('Delete category');
  expect(screen.getByText(/choose a new category for its 3 entries/)).toBeOnTheScreen();
  await pressByRole('radio', 'Home');
  await pressButton('Move and delete');

  expect(screen.queryByRole('button', { name: 'Food' })).toBeNull();
  await pressButton('Back');
  await openTab('Dashboard');
  expect(screen.getAllByRole('button', { name: /^Home, −€/ })).toHaveLength(3);
});
