import { compileTerms } from './term-pattern';

test.each([
  ['amount due', 'amountdue'],
  ['s r o', 'kavarna s.r.o.'],
  ['gesamt', 'gesamtsumme'],
  ['*tax', 'salestax'],
  ['promo*', 'promotion'],
  ['^sum', 'sum 2 varer'],
  ['^bar$', 'menu\tbar eur'],
  ['^card$', 'xxxx4242 card'],
])('the term %j matches %j', (term, text) => {
  expect(text).toMatch(compileTerms(term));
});

test.each([
  ['tax', 'taxi'],
  ['=s total', 'sales total'],
  ['^sum', 'dim sum'],
  ['^bar$', 'bar soap'],
])('the term %j does not match %j', (term, text) => {
  expect(text).not.toMatch(compileTerms(term));
});
