import { encodeCsv, summarizeCsv } from '@test/csv';

test.each([
  {
    app: 'Cashew',
    csv: `
      account,amount,currency,title,note,date,income,type,category name,subcategory name,color,icon,emoji,budget,objective
      Bank,-6.2,NZD,Pie shop,,2026-05-14 08:01:02.000,false,null,Dining,Lunch,0xff607d8b,cutlery.png,,,
      Cash,40.0,NZD,Cash Transfer In,"Transferred Balance
      Bank → Cash",2026-05-10 12:00:00.000,true,null,Balance Correction,,0xff607d8b,charts.png,,,
      Bank,900.0,NZD,,Wages,2026-05-01 00:05:00.000,true,TransactionSpecialType.repetitive,Income,,0xff9575cd,coin.png,,,`,
    expected: [
      '2026-05-14 -6.20 NZD | Dining | Pie shop',
      '2026-05-01 +900.00 NZD | Income | Wages',
      'transfer',
    ],
  },
  {
    app: 'Dime',
    csv: `
      Date,Note,Amount,Category,Type,Currency,Account
      2026-05-14 01:10:00 +0900,Ramen,980.00,Food,Expense,JPY,Main
      2026-05-12 18:00:00 +0900,Tea,1.125,Food,Expense,BHD,Main
      2026-05-10 18:00:00 +0900,Savings,50.00,,Transfer Out,USD,Main`,
    expected: [
      '2026-05-14 -980 JPY | Food | Ramen',
      '2026-05-12 -1.125 BHD | Food | Tea',
      'transfer',
    ],
  },
  {
    app: 'Monefy',
    csv: `
      date,account,category,amount,currency,converted amount,currency,description
      01/05/2026,Card,Salary,"2,400",EUR,"2,400",EUR,
      14/05/2026,Cash,Taxi,-8.5,GBP,-9.95,EUR,Station
      15/05/2026,Card,To 'Cash',-20,EUR,-20,EUR,`,
    expected: [
      '2026-05-01 +2400.00 EUR | Salary | ',
      '2026-05-14 -8.50 GBP | Taxi | Station',
      'transfer',
    ],
  },
  {
    app: 'Money Lover',
    csv: `
      \ufeffID,Note,Amount,Category,Account,Currency,Date,Event,Exclude Report
      1,Phở,-45000,Food & Beverage,Cash,VND,14/05/2026,,False
      2,,-200000,Outgoing Transfer,Bank,VND,10/05/2026,,True`,
    expected: ['2026-05-14 -45000 VND | Food & Beverage | Phở', 'transfer'],
  },
  {
    app: 'Money Manager',
    csv: `
      Date,Account,Category,Subcategory,Note,EUR,Income/Expense,Description,Amount,Currency,Account
      14/05/2026 20:00:00,Card,Culture,Books,Novel,9.2,Expense,,10.00,USD,9.2
      10/05/2026 11:00:00,Bank,Cash,,ATM,50,Transfer-Out,,50.00,EUR,50`,
    expected: ['2026-05-14 -10.00 USD | Culture | Novel', 'transfer'],
  },
  {
    app: 'Spendee',
    csv: `
      Date,Wallet,Type,"Category name",Amount,Currency,Note,Labels,Author
      2026-05-14T10:00:00+00:00,Main,Expense,Gifts,-12.30000000,EUR,Tulips,"family,may",Owner
      2026-05-15T10:00:00+00:00,Main,"Incoming Transfer",,5.00000000,EUR,,,Owner`,
    expected: ['2026-05-14 -12.30 EUR | Gifts | Tulips', 'transfer'],
  },
  {
    app: 'Wallet',
    csv: `
      account;category;currency;amount;ref_currency_amount;type;payment_type;payment_type_local;note;date;transfer;payee;labels
      Konto;Gehalt;EUR;1800.00;1800.00;Einnahmen;TRANSFER;Überweisung;Mai;2026-05-01 09:00:00;false;;
      Konto;Sonstiges;EUR;-70.00;-70.00;Ausgaben;CASH;Bargeld;;2026-05-02 09:00:00;true;;`,
    expected: ['2026-05-01 +1800.00 EUR | Gehalt | Mai', 'transfer'],
  },
  {
    app: 'YNAB',
    csv: `
      Account,Flag,Date,Payee,Category Group/Category,Category Group,Category,Memo,Outflow,Inflow,Cleared
      Checking,,05/14/2026,Grocer,Needs: Groceries,Needs,Groceries,Weekly,$54.10,$0.00,Cleared
      Checking,,05/02/2026,Transfer : Savings,,,,,$100.00,$0.00,Cleared
      Checking,,05/01/2026,Starting Balance,Inflow: Ready to Assign,Inflow,Ready to Assign,,$0.00,$800.00,Cleared`,
    expected: ['2026-05-14 -54.10 USD | Groceries | Grocer – Weekly', 'transfer', 'summary'],
  },
  {
    app: 'Mint',
    csv: `
      Date,Description,Original Description,Amount,Transaction Type,Category,Account Name,Labels,Notes
      5/14/2026,Grocer,GROCER #12,54.10,debit,Groceries,Visa,,
      5/01/2026,Employer,DIR DEP,900.00,credit,Paycheck,Checking,,
      5/01/2026,Visa,AUTOPAY,300.00,debit,Credit Card Payment,Checking,,`,
    expected: [
      '2026-05-14 -54.10 EUR | Groceries | Grocer',
      '2026-05-01 +900.00 EUR | Paycheck | Employer',
      'transfer',
    ],
  },
  {
    app: 'Monarch',
    csv: `
      Date,Merchant,Category,Account,Original Statement,Notes,Amount,Tags
      2026-05-14,Grocer,Groceries,Visa,GROCER #12,,-54.10,`,
    expected: ['2026-05-14 -54.10 EUR | Groceries | Grocer'],
  },
  {
    app: 'Actual',
    csv: `
      Account,Date,Payee,Notes,Category,Amount,Split_Amount,Cleared
      Checking,2026-05-14,Grocer,,Food,-54.1,0,Cleared
      Checking,2026-05-02,Savings,,,-100,0,Cleared
      Savings,2026-05-02,Checking,,,100,0,Cleared`,
    expected: ['2026-05-14 -54.10 EUR | Food | Grocer', 'transfer', 'transfer'],
  },
  {
    app: 'Firefly III',
    csv: `
      journal_id,created_at,type,amount,foreign_amount,currency_code,foreign_currency_code,description,date,source_name,destination_name,category,budget,tags,notes
      1,2026-06-01T09:00:00+02:00,Withdrawal,-54.100000000000,,EUR,,Weekly shop,2026-05-14T00:00:00+02:00,Bank,Grocer,Food,,,
      2,2026-06-01T09:00:00+02:00,Opening balance,800.000000000000,,EUR,,Start,2026-05-01T00:00:00+02:00,Bank,Bank,,,,`,
    expected: ['2026-05-14 -54.10 EUR | Food | Weekly shop', 'summary'],
  },
  {
    app: 'Toshl',
    csv: `
      Date,Account,Category,Tags,Expense amount,Income amount,Currency,In main currency,Main currency,Description
      5/14/26,Cash,Food,lunch,12.00,0,CHF,12.60,EUR,Soup
      5/1/26,Bank,Salary,,0,"1,900.00",EUR,"1,900.00",EUR,`,
    expected: ['2026-05-14 -12.00 CHF | Food | Soup', '2026-05-01 +1900.00 EUR | Salary | '],
  },
  {
    app: 'Bluecoins',
    csv: `
      Type,Date,Set Time,Name,Amount,Currency,Exchange Rate,Category Group,Category,Account,Notes,Labels,Status
      Expense,2026-05-14 09:30:00,09:30,Diesel,-60.00,EUR,1.0,Car,Fuel,Bank,,,None
      Transfer,2026-05-15 09:30:00,09:30,ATM,-20.00,EUR,1.0,(Transfer),(Transfer),Bank,,,None`,
    expected: ['2026-05-14 -60.00 EUR | Fuel | Diesel', 'transfer'],
  },
  {
    app: '1Money',
    csv: `
      "DATE","TYPE","FROM ACCOUNT","TO ACCOUNT / TO CATEGORY","AMOUNT","CURRENCY","AMOUNT 2","CURRENCY 2","TAGS","NOTES"
      "5/14/26","Expense","Card","Leisure","9.5","EUR","9.5","EUR","","Cinema"`,
    expected: ['2026-05-14 -9.50 EUR | Leisure | Cinema'],
  },
  {
    app: 'Goodbudget',
    csv: `
      Date,Envelope,Account,Name,Notes,Amount,Status,Details
      05/14/2026,Rent,Checking,Landlord,,"-1,100.00",CLR,`,
    expected: ['2026-05-14 -1100.00 EUR | Rent | Landlord'],
  },
  {
    app: 'HomeBank',
    csv: `
      date;paymode;info;payee;memo;amount;category;tags
      14-05-26;1;;Garage;Tyres;-240,00;Car:Repairs;`,
    expected: ['2026-05-14 -240.00 EUR | Car:Repairs | Garage – Tyres'],
  },
  {
    app: 'MoneyWiz',
    csv: `
      sep=,
      "Name","Current balance","Account","Transfers","Description","Payee","Category","Date","Time","Memo","Amount","Currency","Check #","Tags"
      "Bank","500.00","EUR","","","","","","","","","","",""
      "","","Bank","","Bread","Bakery","Food","14/05/2026","08:15","","-3.10","EUR","",""
      "","","Bank","Cash","ATM","","","15/05/2026","08:15","","-20.00","EUR","",""`,
    expected: ['2026-05-14 -3.10 EUR | Food | Bakery – Bread', 'missingDate', 'transfer'],
  },
])('reads the layout of $app', async ({ csv, expected }) => {
  expect(await summarizeCsv(csv)).toEqual(expected);
});

test('reads the layout of Ivy Wallet, which is UTF-16', async () => {
  const text = encodeCsv(`
    \ufeffDate,Title,Category,Account,Amount,Currency,Type,Transfer Amount,Transfer Currency,To Account,Receive Amount,Receive Currency,Description,Due Date,ID
    2026-05-14T07:00:00.120,Möbel,Home,Bank,"1,020.00",EUR,EXPENSE,,,,,,,,a1
    2026-05-15T07:00:00,Bar,,Bank,0.00,EUR,TRANSFER,30.00,EUR,Cash,30.00,EUR,,,a2
    ,Strom,Bills,Bank,40.00,EUR,EXPENSE,,,,,,,2026-06-01T12:00:00,a3`).toString();

  expect(await summarizeCsv(Buffer.from(text, 'utf16le'), { locale: 'de-DE' })).toEqual([
    '2026-05-14 -1020.00 EUR | Home | Möbel',
    'transfer',
    'missingDate',
  ]);
});
