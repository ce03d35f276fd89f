import type { ReceiptSample } from './receipt-lines';

export const US_SHOP_SAMPLES: ReceiptSample[] = [
  {
    description: 'US supermarket with a survey above the name',
    locale: 'en-US',
    currency: 'USD',
    expected: { total: '46.30', merchant: 'Valumart' },
    text: `
      Give us feedback @ survey.valumart.com
      Thank you! ID #:7N5P0L1KX3
      # Valumart
      Low prices. Every aisle.
      ( 330 ) 555 - 3991
      MANAGER ALEX SAMPLE
      418 LARKSPUR DR SW
      NEW ALBANY OH 44663
      ST# 02115 OP# 009044 TE# 44 TR# 01301
      PET TOY | 004747571658 | 11.97 X
      DOG TREAT | 007119013654 | 32.92 X
      COUPON 23100 | 052310037000 | 1.00-O
      | SUBTOTAL | 43.89
      | TAX 1 | 6.750 % | 2.41
      | TOTAL | 46.30
      | DEBIT TEND | 46.30
      | DEBIT CASH BACK | 20.00
      | TOTAL DEBIT PURCHASE | 66.30
      | CHANGE DUE | 20.00
      EFT DEBIT | PAY FROM PRIMARY
      46.30 PURCHASE
      20.00 CASH BACK
      66.30 TOTAL PURCHASE
      03/04/26 | 13:12:01
      ITEMS SOLD 2`,
  },
  {
    description: 'US grocery with a balance and savings',
    locale: 'en-US',
    currency: 'USD',
    expected: { total: '18.47', merchant: "Harlow's" },
    text: `
      # HARLOW'S
      Fresh food. Low prices.
      Store 1490 Dir Mark Stone
      Main:(415) 555-1001 Rx:(415) 555-1020
      2300 16th Street
      SAN MATEO CA 94103
      GROCERY |
      OAT CEREAL | 4.99 S
      Regular Price | 6.49
      Card Savings | 1.50-
      GROUND COFFEE | 13.48 S
      | TAX | 0.00
      | **** BALANCE | 18.47
      | CASH | 20.00
      | CHANGE | 1.53
      TOTAL NUMBER OF ITEMS SOLD = 2
      03/04/26 18:22 1490 52 210
      YOUR SAVINGS
      Card Savings | 1.50
      Total | 1.50
      Total Savings Value | 8%`,
  },
  {
    description: 'US grocery with a balance paid by card',
    locale: 'en-US',
    currency: 'USD',
    expected: { total: '18.47', merchant: 'Greenway Foods' },
    text: `
      GREENWAY FOODS
      1122 W. Main
      555-201-3344
      Your cashier was CHEC 502
      OAT CEREAL | 4.99 F
      GROUND COFFEE | 13.48 F
      | TAX | 0.00
      | **** BALANCE | 18.47
      | VISA | 18.47
      | CHANGE | 0.00
      YOUR SAVINGS
      Store Coupons | 1.00
      Card Savings | 1.50
      Total | 2.50
      03/04/26 06:22pm`,
  },
  {
    description: 'US fuel pump',
    locale: 'en-US',
    currency: 'USD',
    expected: { total: '38.17', merchant: 'Roadrunner Fuel' },
    text: `
      WELCOME TO
      ROADRUNNER FUEL
      57444201904
      1800 HWY 9
      TULSA OK
      DATE 03/04/26 7:15
      PUMP# 06
      SERVICE LEVEL: SELF
      PRODUCT: UNLEADED
      GALLONS: | 11.035
      PRICE/G: | $ 3.459
      FUEL SALE | $ 38.17
      CREDIT | $38.17`,
  },
  {
    description: 'US pharmacy with a return deadline',
    locale: 'en-US',
    currency: 'USD',
    expected: { total: '12.82', merchant: 'Wellspring Pharmacy' },
    text: `
      # WELLSPRING PHARMACY
      44 COURT ST, BOSTON, MA
      REG#03 TRN#4410 CSHR#0000098 STR#2210
      1 IBUPROFEN 100CT | 8.49T
      1 COUGH DROPS | 3.58T
      | SUBTOTAL | 12.07
      | MA 6.25% TAX | .75
      | TOTAL | 12.82
      | CHARGE | 12.82
      | CHANGE | .00
      Returns with receipt thru 03/18/2026
      MARCH 4, 2026 | 5:14 PM
      FSA Eligible Total | 9.02
      Year to Date Savings | 114.20
      $3.00 off $15.00 purchase
      Expires 03/11/2026`,
  },
  {
    description: 'US parking garage',
    locale: 'en-US',
    currency: 'USD',
    expected: { total: '24.00', merchant: 'Midtown Garage' },
    text: `
      MIDTOWN GARAGE
      250 W 43RD ST
      RECEIPT
      Entry: 03/03/26 21:14
      Exit: 03/04/26 08:02
      Parking Fee | $24.00
      Paid | $24.00`,
  },
  {
    description: 'US shop with an item named total',
    locale: 'en-US',
    currency: 'USD',
    expected: { total: '9.61', merchant: 'Penny Saver Stores' },
    text: `
      PENNY SAVER STORES, INC.
      Store# 3321 | (555) 555-0190
      100 Oak Ave
      DESCRIPTION | QTY | PRICE | TOTAL
      TOTAL CARE RINSE | 1 | 5.99 | 5.99
      BAR SOAP | 1 | 2.99 | 2.99
      Sub Total | $8.98
      SALES TAX | $0.63
      Total | $9.61
      3321 02 021 3/04/26 14:10`,
  },
  {
    description: 'US hardware shop with a policy table',
    locale: 'en-US',
    currency: 'USD',
    expected: { total: '27.03', merchant: 'Timberline' },
    text: `
      # TIMBERLINE
      More building. More doing.
      600 HAMPSHIRE RD
      6662 00058 31210 | 03/04/26 | 10:41 AM
      049206111 SHOVEL <A> | 24.97
      SUBTOTAL | 24.97
      SALES TAX | 2.06
      TOTAL | $27.03
      XXXXXXXX1234 GIFT CARD | 10.00
      CARD BALANCE | 0.00
      XXXXXXXX4242 VISA | 17.03
      PRO SPEND THIS VISIT | $24.97
      2026 TOTAL SPEND 03/03 | $1,412.55
      POLICY ID | DAYS | POLICY EXPIRES ON
      A 1 | 90 | 06/02/2026`,
  },
];
