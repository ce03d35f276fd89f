// An amount expression is the keypad's text: unsigned decimals joined by operators ("4.5+2*3").
import Big from 'big.js';

import type { Region } from '@/lib/region/region';

import { getCurrency } from './currencies';
import { formatDecimal, MINUS_SIGN } from './format-money';
import { convertToMinorUnits, MAX_AMOUNT } from './minor-units';

export type Operator = '+' | '-' | '*' | '/';
export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type AmountKey = Digit | Operator | '.' | 'backspace' | 'clear';

export const OPERATOR_SYMBOLS: Record<Operator, string> = {
  '+': '+',
  '-': MINUS_SIGN,
  '*': '×',
  '/': '÷',
};

const MAX_EXPRESSION_LENGTH = 120;
// A multiplier or divisor is not money, so it can be a tax rate such as 1.0825.
const FACTOR_FRACTION_DIGITS = 4;

export function isOperator(text: string): text is Operator {
  return Object.hasOwn(OPERATOR_SYMBOLS, text);
}

export function hasOperator(expression: string): boolean {
  return /[-+*/]/.test(expression);
}

/** Returns how many fraction digits the operand being typed may have. */
export function getMaxFractionDigits(expression: string, currency: string): number {
  const isFactor = /[*/][\d.]*$/.test(expression);
  return isFactor ? FACTOR_FRACTION_DIGITS : getCurrency(currency).minorDigits;
}

/** True when an operand other than a multiplier or divisor has more digits than currency. */
export function hasExcessDigits(expression: string, currency: string): boolean {
  const amounts = expression.replace(/[*/][\d.]*/g, '').match(/[\d.]+/g) ?? [];
  return amounts.some((amount) => convertToMinorUnits(amount, currency) === undefined);
}

/** Returns the expression after a key press; a key that is not valid there changes nothing. */
export function applyAmountKey(expression: string, key: AmountKey, currency: string): string {
  if (key === 'clear') return '';
  if (key === 'backspace') return expression.slice(0, -1);
  if (expression.length >= MAX_EXPRESSION_LENGTH) return expression;
  if (isOperator(key)) return expression === '' ? '' : expression.replace(/[-+*/.]$/, '') + key;

  const operandIndex = expression.search(/[\d.]*$/);
  const operand = appendToOperand(expression.slice(operandIndex), key);
  const isValid = isValidOperand(operand, getMaxFractionDigits(expression, currency));
  return isValid ? expression.slice(0, operandIndex) + operand : expression;
}

function appendToOperand(operand: string, key: Digit | '.'): string {
  if (key === '.') return operand === '' ? '0.' : `${operand}.`;
  return operand === '0' ? key : operand + key;
}

function isValidOperand(operand: string, maxFractionDigits: number): boolean {
  const pattern = maxFractionDigits === 0 ? '^\\d+$' : `^\\d+(\\.\\d{0,${maxFractionDigits}})?$`;
  return new RegExp(pattern).test(operand) && new Big(operand).lte(MAX_AMOUNT);
}

/**
 * Evaluates with the usual precedence, ignoring a trailing operator. A calculation is exact and
 * then rounded once to the currency's digits; a single operand is returned unrounded, so that
 * validation can reject excess digits. Returns undefined for a division by zero.
 */
export function evaluateAmountExpression(expression: string, currency: string): string | undefined {
  const completeExpression = expression.replace(/[-+*/]$/, '');
  if (!hasOperator(completeExpression)) return new Big(completeExpression || 0).toFixed();

  let sum: Fraction = { numerator: new Big(0), denominator: new Big(1) };
  for (const signedTerm of completeExpression.split(/\+|(?=-)/)) {
    const term = evaluateTerm(signedTerm);
    sum = {
      numerator: sum.numerator.times(term.denominator).plus(term.numerator.times(sum.denominator)),
      denominator: sum.denominator.times(term.denominator),
    };
  }
  if (sum.denominator.eq(0)) return undefined;
  const { minorDigits } = getCurrency(currency);
  return sum.numerator.div(sum.denominator).round(minorDigits, Big.roundHalfUp).toFixed();
}

interface Fraction {
  numerator: Big;
  denominator: Big;
}

/** Evaluates a product such as "-6*2/3" without dividing. */
function evaluateTerm(signedTerm: string): Fraction {
  let numerator = new Big(1);
  let denominator = new Big(1);
  for (const factor of signedTerm.split(/\*|(?=\/)/)) {
    if (factor.startsWith('/')) denominator = denominator.times(factor.slice(1));
    else numerator = numerator.times(factor);
  }
  return { numerator, denominator };
}

export function formatAmountExpression(expression: string, region: Region): string {
  return (expression.match(/[\d.]+|./g) ?? ['0'])
    .map((token) => (isOperator(token) ? OPERATOR_SYMBOLS[token] : formatDecimal(token, region)))
    .join(' ');
}
