import type { TransactionType } from '@/lib/transactions/transaction-type';

import { parseTermKeys } from './term-key';

// Every set holds keys from getTermKey, and matches a whole cell.
function createTermSet(termList: string): ReadonlySet<string> {
  return new Set(parseTermKeys(termList));
}

// "Payment" and "sale" are in neither set: their direction depends on the kind of account.
const EXPENSE_TERMS = createTermSet(`expense, expenses, exp, expenditure, spending, spend, spent,
  debit, dr, d, db, dbit, out, outflow, outgoing, money out, paid out, withdrawal, purchase, false,
  cash out, direct debit, card purchase,
  ausgabe, ausgaben, ausgang, belastung, soll, s, dépense, dépenses, gasto, gastos, egreso, cargo,
  spesa, spese, uscita, uscite, despesa, despesas, saída, débito, af, debet, uitgave, uitgaven,
  wydatek, wydatki, výdaj, výdaje, utgift, udgift, meno, gider, расход, расходы, витрати,
  pengeluaran, chi, chi tiêu, 支出, 지출`);

const INCOME_TERMS = createTermSet(`income, incomes, inc, revenue, earning, earnings, credit, cr, c,
  crdt, in, inflow, incoming, money in, paid in, deposit, received, refund, true, cash in,
  direct credit, direct deposit, einnahme,
  einnahmen, eingang, gutschrift, haben, h, revenu, revenus, recette, recettes, ingreso, ingresos,
  abono, entrata, entrate, receita, receitas, entrada, crédito, bij, inkomsten, inkomen, przychód,
  przychody, příjem, příjmy, inkomst, inntekt, indtægt, tulo, gelir, доход, доходы, дохід,
  pemasukan, thu, thu nhập, 収入, 收入, 수입`);

export function findTypeByTerm(termKey: string): TransactionType | undefined {
  if (EXPENSE_TERMS.has(termKey)) return 'expense';
  return INCOME_TERMS.has(termKey) ? 'income' : undefined;
}

/** Type terms that are also payment methods. */
export const CARD_TYPE_TERMS = createTermSet('credit, debit, crédito, débito');

export const CASH_TERMS = createTermSet('cash, espèces, efectivo, dinheiro, pix');

/** Categories that identify income in a file with neither signs nor types. */
export const INCOME_CATEGORY_TERMS = createTermSet(`income, other income, salary, wage, wages,
  paycheck, paycheque, bonus, dividend, dividends, refund, refunds, gehalt, lohn, einnahmen, salaire,
  revenus, salario, sueldo, nómina, ingresos, stipendio, salaris, pensja, lön, зарплата, gaji, lương,
  給与, 給料, 工资, 급여`);

/** Types and categories of a movement between the owner's accounts. */
export const TRANSFER_TERMS = createTermSet(`transfer, transfers, transfer in, transfer out,
  incoming transfer, outgoing transfer, internal transfer, account transfer, transfer between accounts,
  envelope transfer, pot transfer, acct xfer, xfer, balance correction, credit card payment,
  credit card payments, top-up, exchange, neutral, general currency conversion, general withdrawal,
  user initiated withdrawal, general card deposit, general credit card deposit,
  bank deposit to pp account, umbuchung, übertrag, transfert, virement interne, traspaso, giroconto,
  trasferimento, перевод, 振替, 转账, 이체, 이체출금, 이체입금`);

export const NOT_COMPLETED_TERMS = createTermSet(`pending, planned, scheduled, declined, denied,
  failed, rejected, cancelled, canceled, reverted, void, voided, vorgemerkt, umsatz vorgemerkt,
  ausstehend, storniert, abgelehnt, en attente, annulé, refusé, pendiente, cancelado, rechazado`);

export const TRUE_TERMS = createTermSet('true, yes, y, 1, x, wahr, ja, vrai, oui, verdadero, sí');

export const FALSE_TERMS = createTermSet(`false, no, n, 0, null, none, n/a, falsch, nein, faux, non,
  falso, onwaar, nee`);

// The patterns match a cell as the file spells it.

/** YNAB's "Transfer : Savings", Monefy's "To 'Cash'", and the repayment on a card statement. */
export const TRANSFER_PATTERN =
  /^transfer : |^(to|from) '.+'$|^(\w+ )?payment( received)?[ ,-]+thank you\b/i;

export const BALANCE_PATTERN =
  /^((opening|starting|initial|beginning|closing|ending) balances?\b|balance (brought|carried) forward|(anfangs|end)saldo|saldo (inicial|final|anterior)|solde (initial|final))/i;

/** Tested only in a row without a valid date, because Total is also a merchant. */
export const TOTAL_PATTERN =
  /^((grand |sub-? ?)?tota+l[es]?|sum|summe|gesamt\w*|balance|saldo|solde|kontostand)\b/i;

export const INCOME_PATTERN =
  /\b(salary|payroll|paycheck|wages|income|refund|cashback|payment received|thank you|pagamento recebido|gehalt|salaire)\b/i;
