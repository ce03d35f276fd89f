import { pressButton, pressByRole, typeAmount, typeText } from './interactions';
import { renderApp } from './render-app';

export function renderQuickAdd(options = {}) {
  return renderApp({ url: '/transaction/new', ...options });
}

export async function saveFoodExpense(keys) {
  await typeAmount(keys);
  await pressButton('Food');
  await pressButton(/^Save/);
}

export async function selectCurrency(code) {
  await pressButton(/^Currency/);
  await typeText('Search currencies', code);
  await pressByRole('radio', new RegExp(`, ${code}$`));
}
