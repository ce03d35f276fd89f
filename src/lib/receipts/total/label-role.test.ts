import { classifyLabel } from './label-role';

test.each([
  ['total', 'total'],
  ['total incl. gst', 'total'],
  ['totalinc.service', 'total'],
  ['bill amount', 'total'],
  ['balance due', 'amountDue'],
  ['total rounded', 'amountDue'],
  ['sub-total', 'subtotal'],
  ['food total', 'subtotal'],
  ['total ht', 'net'],
  ['total excluding vat', 'net'],
  ['total tax', 'tax'],
  ['gst included in total', 'tax'],
  ['total savings', 'discount'],
  ['service charge', 'surcharge'],
  ['total tendered', 'tender'],
  ['visa', 'card'],
  ['change due', 'change'],
  ['gift card balance', 'unrelated'],
  ['chocolate bar', 'item'],
  ['birthday card', 'item'],
  ['hotel', 'item'],
])('%j has the role %s', (label, expectedRole) => {
  expect(classifyLabel(label)).toBe(expectedRole);
});

test.each(['t o t a l', 'to tal', 't0ta1', 'iotrl', 'otal', 'sunme'])(
  'the misread %j is a total',
  (label) => {
    expect(classifyLabel(label)).toBe('total');
  },
);
