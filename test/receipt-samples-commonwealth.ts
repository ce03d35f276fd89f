import type { ReceiptSample } from './receipt-lines';

export const COMMONWEALTH_SAMPLES: ReceiptSample[] = [
  {
    description: 'UK supermarket with savings',
    locale: 'en-GB',
    currency: 'GBP',
    expected: { total: '7.45', merchant: 'Fernleys' },
    text: `
      # Fernleys
      Good food for less
      HOLBORN CIRCUS
      0207 555 0199
      Fernleys Supermarkets Ltd
      18 Fetter Row London EC4A 9ZZ
      www.fernleys.co.uk
      Vat Number : 123 4567 89
      SANDWICH | £3.50
      SMOOTHIE | £2.75
      CRISPS | £2.20
      SUB-TOTAL | £8.45
      MULTIBUY SAVINGS
      MEAL DEAL | -£1.00
      TOTAL SAVINGS | -£1.00
      3 BALANCE DUE | £7.45
      CASH | £10.00
      CHANGE | £2.55
      YOUR POINTS ARE WORTH | £14.20
      C 4410 #2210 12:41:07 04MAR2026`,
  },
  {
    description: 'UK restaurant with service charge',
    locale: 'en-GB',
    currency: 'GBP',
    expected: { total: '70.88', merchant: 'The Fox and Barrel' },
    text: `
      THE FOX AND BARREL
      14 High Street
      Oxford OX1 4AP
      VAT No: 123 4567 89
      Table 7 | Covers 2
      Wed 4th March 2026 20:14
      2 Sunday Roast | 44.00
      2 House Red | 19.00
      Total | 63.00
      12.5% Optional Service | 7.88
      Total to pay | £70.88
      Rate | Net | VAT | Gross
      20% | 52.50 | 10.50 | 63.00`,
  },
  {
    description: 'UK pub with net total below',
    locale: 'en-GB',
    currency: 'GBP',
    expected: { total: '18.00', merchant: 'The Red Kite' },
    text: `
      The Red Kite
      Brindley Inns PLC
      Market Place
      Leeds
      04/03/2026 18:12
      2 Pale Ale | 11.00
      1 Chips | 7.00
      Total | £18.00
      Net Total | £15.00
      VAT @ 20% | £3.00`,
  },
  {
    description: 'UK fuel station',
    locale: 'en-GB',
    currency: 'GBP',
    expected: { total: '60.01', merchant: 'Westgate Service Station' },
    text: `
      WESTGATE SERVICE STATION
      London Road
      VAT NO 232 1288 92
      SALE
      Pump 4: Unleaded
      41.13 L @ £1.459/L | £60.01 A
      TOTAL | £60.01
      VISA DEBIT | £60.01
      VAT Rate | Ex.VAT | VAT | Inc.VAT
      A 20.00% | 50.01 | 10.00 | 60.01
      START 01/24 EXPIRY 01/28
      04/03/26 08:14`,
  },
  {
    description: 'UK car park',
    locale: 'en-GB',
    currency: 'GBP',
    expected: { total: '3.20', merchant: 'Castle Car Park' },
    text: `
      CASTLE CAR PARK
      FEE PAID | DATE | EXPIRY TIME
      £3.20 | 04 MAR 26 | 14:22`,
  },
  {
    description: 'UK total with item count',
    locale: 'en-GB',
    currency: 'GBP',
    expected: { total: '14.00', merchant: 'Pennywise' },
    text: `
      # PENNYWISE
      Amazing value every day!
      Unit 4 Retail Park
      SOCKS | £6.00
      T-SHIRT | £8.00
      Total | 2 Items | £14.00
      Cash | £20.00
      Cash | -£6.00
      04/03/26 15:01
      Last day for refund
      18/03/26`,
  },
  {
    description: 'Australian shop with included tax',
    locale: 'en-AU',
    currency: 'AUD',
    expected: { total: '16.50', merchant: 'Wattle Grocer' },
    text: `
      Wattle Grocer Pty Ltd
      TAX INVOICE - ABN 12 345 678 901
      Bananas | 4.50
      Shampoo | 12.00
      2 SUBTOTAL | $16.50
      TOTAL | $16.50
      EFT | $16.50
      TOTAL includes GST | $1.09
      POS 063 TRANS 4412 17:20 04/03/2026`,
  },
  {
    description: 'Australian cafe',
    locale: 'en-AU',
    currency: 'AUD',
    expected: { total: '16.50', merchant: 'Bean There' },
    text: `
      Bean There
      ABN 12 345 678 901
      4/3/2026 9:20 AM
      Breakfast | 16.50
      Total | $16.50
      Total includes GST of | $1.50`,
  },
  {
    description: 'Canadian shop with year-first date',
    locale: 'en-CA',
    currency: 'CAD',
    expected: { total: '11.50', merchant: 'Marché Lavoie' },
    text: `
      MARCHÉ LAVOIE
      1200 rue Ontario
      FROMAGE | 10.00
      SOUS-TOTAL | 10.00
      TPS | 0.50
      TVQ | 1.00
      TOTAL | 11.50
      DateTime: 26/03/04 14:02:11`,
  },
  {
    description: 'Indian restaurant',
    locale: 'en-IN',
    currency: 'INR',
    expected: { total: '1239.00', merchant: 'Spice Route' },
    text: `
      SPICE ROUTE
      MG Road, Bengaluru 560001
      GSTIN 29AAAAA0000A1Z5
      Date: 04/03/26 | Bill No: 2231
      Paneer Tikka | 2 | 340.00 | 680.00
      Biryani | 1 | 499.50 | 499.50
      Total Qty: 3 | Sub Total | 1,179.50
      CGST 2.5% | 29.49
      SGST 2.5% | 29.49
      Round off | 0.52
      Grand Total | Rs.1239`,
  },
];
