import { summarizeCsv } from '@test/csv';

test.each([
  {
    source: 'PayPal',
    csv: `
      "Date","Time","TimeZone","Name","Type","Status","Currency","Gross","Fee","Net","Balance Impact"
      "14/05/2026","10:00:00","CEST","Buyer","Website Payment","Completed","EUR","50,00","-1,60","48,40","Credit"
      "15/05/2026","10:00:00","CEST","Shop","General Authorization","Pending","EUR","-9,00","0,00","-9,00","Memo"
      "16/05/2026","10:00:00","CEST","","General Withdrawal","Completed","EUR","-48,40","0,00","-48,40","Debit"`,
    expected: ['2026-05-14 +48.40 EUR |  | Buyer', 'notCompleted', 'transfer'],
  },
  {
    source: 'Revolut',
    csv: `
      Type,Product,Started Date,Completed Date,Description,Amount,Fee,Currency,State,Balance
      CARD_PAYMENT,Current,2026-05-14 10:00:00,2026-05-15 03:00:00,Hotel,-80.00,0.80,EUR,COMPLETED,19.20
      TOPUP,Current,2026-05-13 10:00:00,2026-05-13 10:00:00,Top-up by *1234,100.00,0.00,EUR,COMPLETED,100.00
      CARD_PAYMENT,Current,2026-05-16 10:00:00,,Taxi,-9.00,0.00,EUR,REVERTED,`,
    expected: ['2026-05-14 -80.80 EUR |  | Hotel', 'transfer', 'notCompleted'],
  },
  {
    source: 'Monzo',
    csv: `
      Transaction ID,Date,Time,Type,Name,Emoji,Category,Amount,Currency,Local amount,Local currency,Notes and #tags,Address,Receipt,Description,Category split,Money Out,Money In
      tx_1,14/05/2026,08:10:00,Card payment,Bakery,,Eating out,-3.40,GBP,-3.40,GBP,,,,BAKERY LONDON,,-3.40,
      tx_2,15/05/2026,08:10:00,Faster payment,Employer,,Income,900.00,GBP,900.00,GBP,,,,PAY,,,900.00
      tx_3,16/05/2026,08:10:00,Pot transfer,Rainy day,,Savings,-50.00,GBP,-50.00,GBP,,,,,,-50.00,`,
    expected: [
      '2026-05-14 -3.40 GBP | Eating out | Bakery',
      '2026-05-15 +900.00 GBP | Income | Employer – PAY',
      'transfer',
    ],
  },
  {
    source: 'Wise',
    csv: `
      "TransferWise ID",Date,Amount,Currency,Description,"Payment Reference","Running Balance","Exchange From","Exchange To","Exchange Rate","Payer Name","Payee Name",Merchant,"Total fees"
      CARD-1,14-05-2026,-12.00,USD,"Card transaction at Deli",,88.00,,,,,,,0.05`,
    expected: ['2026-05-14 -12.00 USD |  | Card transaction at Deli'],
  },
  {
    source: 'N26',
    csv: `
      "Booking Date","Value Date","Partner Name","Partner Iban",Type,"Payment Reference","Account Name","Amount (EUR)","Original Amount","Original Currency","Exchange Rate"
      2026-05-14,2026-05-15,Kiosk,,Presentment,,Main,-9.2,10.0,USD,0.92`,
    expected: ['2026-05-14 -9.20 EUR |  | Kiosk'],
  },
  {
    source: 'a Chase current account',
    csv: `
      Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #
      DEBIT,05/14/2026,"GROCER 12",-54.10,DEBIT_CARD,945.90,,
      DSLIP,05/02/2026,"DEPOSIT",200.00,CHECK_DEPOSIT,1000.00,1,
      DEBIT,05/01/2026,"Online Transfer to SAV",-75.00,ACCT_XFER,800.00,,`,
    expected: [
      '2026-05-14 -54.10 EUR |  | GROCER 12',
      '2026-05-02 +200.00 EUR |  | DEPOSIT',
      'transfer',
    ],
  },
  {
    source: 'a Chase card',
    csv: `
      Transaction Date,Post Date,Description,Category,Type,Amount,Memo
      05/14/2026,05/15/2026,GROCER 12,Groceries,Sale,-54.10,
      05/02/2026,05/02/2026,Payment Thank You-Mobile,,Payment,300.00,`,
    expected: ['2026-05-14 -54.10 EUR | Groceries | GROCER 12', 'transfer'],
  },
  {
    source: 'Amex, where charges are positive',
    csv: `
      Date,Description,Card Member,Account #,Amount
      05/14/2026,GROCER 12,OWNER,-11004,54.10
      05/02/2026,AUTOPAY PAYMENT - THANK YOU,OWNER,-11004,-300.00`,
    expected: ['2026-05-14 -54.10 EUR |  | GROCER 12', 'transfer'],
  },
  {
    source: 'a German bank with account details above the table',
    csv: `
      Umsatzanzeige;Datei erstellt am: 20.05.2026 10:00
      Zeitraum;01.05.2026 - 20.05.2026
      Saldo;2.000,00;EUR

      Buchung;Valuta;Auftraggeber/Empfänger;Buchungstext;Verwendungszweck;Saldo;Währung;Betrag;Währung
      14.05.2026;15.05.2026;Vermieter;Dauerauftrag;Miete;2.000,00;EUR;-1.050,00;EUR`,
    expected: ['2026-05-14 -1050.00 EUR |  | Vermieter – Miete'],
  },
  {
    source: 'a Dutch bank',
    csv: `
      "Datum";"Naam / Omschrijving";"Rekening";"Code";"Af Bij";"Bedrag (EUR)";"Mededelingen"
      "20260514";"Bakker";"NL00";"BA";"Af";"3,10";""
      "20260515";"Werkgever";"NL00";"OV";"Bij";"900,00";"Mei"`,
    expected: ['2026-05-14 -3.10 EUR |  | Bakker', '2026-05-15 +900.00 EUR |  | Werkgever – Mei'],
  },
  {
    source: 'a French bank',
    csv: `
      Date;Libellé;Débit euros;Crédit euros;
      14/05/2026;Loyer;1\u202f050,00;;
      15/05/2026;Salaire;;2 100,00;`,
    expected: ['2026-05-14 -1050.00 EUR |  | Loyer', '2026-05-15 +2100.00 EUR |  | Salaire'],
  },
  {
    source: 'an Indian bank',
    csv: `
      Date,Narration,Chq./Ref.No.,Value Dt,Withdrawal Amt. (INR),Deposit Amt. (INR),Closing Balance
      14/05/26,SCHOOL FEES,0001,14/05/26,"1,25,000.00",,"3,00,000.00"`,
    expected: ['2026-05-14 -125000.00 INR |  | SCHOOL FEES'],
  },
  {
    source: 'a statement that marks only credits',
    csv: `
      Date,Details,Amount
      14 May 2026,Shoes,60.00
      15 May 2026,Shoes returned,60.00 CR`,
    expected: ['2026-05-14 -60.00 EUR |  | Shoes', '2026-05-15 +60.00 EUR |  | Shoes returned'],
  },
  {
    source: 'a statement with no header',
    csv: `
      "05/14/2026","-54.10","*","","GROCER 12"
      "05/15/2026","900.00","*","","EMPLOYER"`,
    expected: ['2026-05-14 -54.10 EUR |  | GROCER 12', '2026-05-15 +900.00 EUR |  | EMPLOYER'],
  },
  {
    source: 'a statement with no header and with debit, credit and balance columns',
    csv: `
      2026-05-14,GROCER 12,54.10,,945.90
      2026-05-15,EMPLOYER,,900.00,1845.90`,
    expected: ['2026-05-14 -54.10 EUR |  | GROCER 12', '2026-05-15 +900.00 EUR |  | EMPLOYER'],
  },
  {
    source: 'a spreadsheet of positive costs with a title and a total',
    csv: `
      Spending in May,,,
      ,,,
      When,What,Type,Cost
      "Thu, 14 May 2026",Bread,Food,£3.10
      "Fri, 15 May 2026",May,Salary,"£1,900.00"
      Total,,,"£1,903.10"`,
    expected: [
      '2026-05-14 -3.10 GBP | Food | Bread',
      '2026-05-15 +1900.00 GBP | Salary | May',
      'summary',
    ],
  },
  {
    source: 'a spreadsheet with income and spending in one row',
    csv: `
      Day,Income,Expenses
      2026-05-14,120.00,35.00
      2026-05-15, € - ,8.00`,
    expected: [
      '2026-05-14 -35.00 EUR |  | ',
      '2026-05-14 +120.00 EUR |  | ',
      '2026-05-15 -8.00 EUR |  | ',
    ],
  },
  {
    source: 'a spreadsheet whose Expense column holds descriptions',
    csv: `
      Date,Expense,EUR
      2026-05-14,Bread,3.10`,
    expected: ['2026-05-14 -3.10 EUR |  | Bread'],
  },
  {
    source: 'a spreadsheet with a running total',
    csv: `
      Date,Details,Spent,Total
      2026-05-14,Deposit,500.00,500.00
      2026-05-15,Bread,3.10,503.10`,
    expected: ['2026-05-14 -500.00 EUR |  | Deposit', '2026-05-15 -3.10 EUR |  | Bread'],
  },
  {
    source: 'a spreadsheet whose Type column mixes categories with Income',
    csv: `
      Date,Type,Amount
      2026-05-14,Food,3.10
      2026-05-15,Rent,500.00
      2026-05-16,Income,900.00`,
    expected: [
      '2026-05-14 -3.10 EUR | Food | ',
      '2026-05-15 -500.00 EUR | Rent | ',
      '2026-05-16 +900.00 EUR | Income | ',
    ],
  },
  {
    source: 'a travel log whose currency belongs to its second amount',
    csv: `
      Date,Amount (EUR),Amount,Currency
      2026-05-14,9.20,10.00,USD`,
    expected: ['2026-05-14 -9.20 EUR |  | '],
  },
  {
    source: 'a spreadsheet whose dates have no year',
    csv: `
      Date,Amount
      14 May,3.10`,
    expected: ['invalidDate'],
  },
  {
    source: 'a spreadsheet with headers in an unlisted language',
    csv: `
      Α/Α;Ημερομηνία;Κατηγορία;Περιγραφή;Ποσό
      1;14/5/2026;Φαγητό;Ψωμί και γάλα;3,10
      2;15/5/2026;Φαγητό;Καφές;2,00`,
    expected: [
      '2026-05-14 -3.10 EUR | Φαγητό | Ψωμί και γάλα',
      '2026-05-15 -2.00 EUR | Φαγητό | Καφές',
    ],
  },
])('reads the layout of $source', async ({ csv, expected }) => {
  expect(await summarizeCsv(csv)).toEqual(expected);
});
