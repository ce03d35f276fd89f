import type { ReceiptSample } from './receipt-lines';

export const US_RESTAURANT_SAMPLES: ReceiptSample[] = [
  {
    description: 'US restaurant with tip suggestions',
    locale: 'en-US',
    currency: 'USD',
    expected: { total: '58.32', merchant: 'The Copper Kettle' },
    text: `
      The Copper Kettle
      418 Harbor Blvd
      Monterey, CA 93940
      Server: Dana | 03/04/2026
      Table 12/1 | 7:41 PM
      Guests: 2 | 30017
      Clam Chowder | 18.00
      Halibut | 36.00
      Subtotal | 54.00
      Tax | 4.32
      Total | 58.32
      # Balance Due | 58.32
      Suggested Gratuity:
      18%: (Tip $9.72 Total $68.04)
      20%: (Tip $10.80 Total $69.12)
      22%: (Tip $11.88 Total $70.20)`,
  },
  {
    description: 'US bill with a table of tips',
    locale: 'en-US',
    currency: 'USD',
    expected: { total: '58.32', merchant: 'Juniper Bar & Grill' },
    text: `
      # JUNIPER
      # BAR & GRILL
      77 5th Ave
      New York, NY
      1042 Maria
      Tbl 4/1 | Chk 2231 | Gst 2
      Mar04'26 08:15PM
      1 Burger | 18.00
      2 Martini | 36.00
      Food | 18.00
      Liquor | 36.00
      Tax | 4.32
      09:02PM Total | 58.32
      | Tip | Total
      [ ] 15% | 8.10 | 66.42
      [ ] 18% | 9.72 | 68.04
      [ ] 20% | 10.80 | 69.12`,
  },
  {
    description: 'US card slip with a printed tip',
    locale: 'en-US',
    currency: 'USD',
    expected: { total: '49.50', merchant: 'Saffron Thai' },
    text: `
      SAFFRON THAI
      902 ELM ST
      DALLAS, TX 75202
      03/04/2026 | 19:02:11
      CREDIT CARD
      VISA SALE
      Card # | XXXXXXXXXXXX4242
      Approval Code: | 03321D
      SALE AMOUNT | $41.50
      TIP AMOUNT | $8.00
      TOTAL AMOUNT | $49.50
      CUSTOMER COPY`,
  },
  {
    description: 'US card slip with a blank tip',
    locale: 'en-US',
    currency: 'USD',
    expected: { total: '41.50', merchant: 'Old Mill Tavern' },
    text: `
      Old Mill Tavern
      12 River Rd
      Date: 3/4/26 Time: 9:12 PM
      Card Type: Visa
      Exp Date: 02/28
      Amount: | $41.50
      + Tip: | ________
      = Total: | ________
      I agree to pay the above total amount
      15% = $6.23 18% = $7.47 20% = $8.30`,
  },
  {
    description: 'US party bill with gratuity',
    locale: 'en-US',
    currency: 'USD',
    expected: { total: '252.00', merchant: 'Casa Lupita' },
    text: `
      Welcome to
      Casa Lupita
      Authentic Mexican Food
      5500 Sunset Blvd
      Check #: 4412 | 3/4/26
      8 Combo Plate | 160.00
      8 Soda | 40.00
      Sub Total | 200.00
      Sales Tax | 16.00
      Total | 216.00
      Gratuity 18% | 36.00
      Total | 252.00
      Additional tip
      2% $4.00
      3% $6.00`,
  },
  {
    description: 'US fast food with a survey and order type',
    locale: 'en-US',
    currency: 'USD',
    expected: { total: '9.70', merchant: 'Burger Barn' },
    text: `
      BUY ONE GET ONE FREE SANDWICH
      Go to www.barnvoice.com within 7 days
      and tell us about your visit.
      Validation Code:________
      Expires 30 days after receipt date.
      Valid at participating locations.
      Survey Code:
      05521-13410-30426-12208-00097-0
      # 241
      Burger Barn #5521
      800 N STATE ST
      CHICAGO, IL 60610
      TEL# 312 555 0147
      KS# 13 | 03/04/2026 12:20 PM
      1 Double Meal | 8.79
      Subtotal | 8.79
      Tax | 0.91
      Take-Out Total | 9.70
      Cashless | 9.70
      Change | 0.00`,
  },
  {
    description: 'US cafe with whole dollars',
    locale: 'en-US',
    currency: 'USD',
    expected: { total: '12.00', merchant: 'Little Owl' },
    text: `
      Little Owl | Mar 4, 2026
      19 Pine St | 9:02 AM
      Latte x 2 | $9
      Scone | $3
      Total | $12`,
  },
  {
    description: 'US paid bill with a tip',
    locale: 'en-US',
    currency: 'USD',
    expected: { total: '35.00', merchant: 'Noodle Harbor' },
    text: `
      Noodle Harbor
      3 Bay St
      Ordered: | 3/4/26 1:02 PM
      Ramen | 27.50
      Subtotal | $27.50
      Tax | $2.50
      Tip | $5.00
      Total | $35.00
      Visa | -$35.00
      Amount Due | $0.00
      Powered by Tillware`,
  },
];
