import { parseCsv } from '@test/csv';

async function parseDates(cells, options) {
  const result = await parseCsv(
    `Date;Amount\n${cells.map((cell) => `${cell};-1\n`).join('')}`,
    options,
  );
  return { ...result, dates: result.transactions.map(({ occurredAt }) => occurredAt.slice(0, 10)) };
}

/** Each row gets a date before its cells. */
async function parseRows(headers, rows, options) {
  const csv = `Date;${headers}\n${rows.map((row) => `2026-05-14;${row}\n`).join('')}`;
  const { transactions, ambiguities } = await parseCsv(csv, options);
  return {
    ambiguities,
    amounts: transactions.map(({ type, amountMinor }) =>
      type === 'expense' ? -amountMinor : amountMinor,
    ),
    rates: transactions.map(({ rateToBase }) => rateToBase),
  };
}

describe('date order', () => {
  test('is inferred from the whole column, whatever the region', async () => {
    expect(
      await parseDates(['04/01/2026', '04/02/2026', '23/02/2026'], { locale: 'en-US' }),
    ).toMatchObject({
      dates: ['2026-01-04', '2026-02-04', '2026-02-23'],
      ambiguities: [],
    });
  });

  test.each([
    ['en-US', '2026-04-01'],
    ['en-GB', '2026-01-04'],
  ])('follows the region %s when both orders fit', async (locale, expectedDate) => {
    expect((await parseDates(['04/01/2026'], { locale })).dates).toEqual([expectedDate]);
  });

  test('is reported with both readings when both orders fit', async () => {
    expect((await parseDates(['03/03/2026', '04/01/2026'])).ambiguities).toEqual([
      {
        kind: 'dateOrder',
        value: 'dayFirst',
        rowNumber: 3,
        cellText: '04/01/2026',
        readings: [
          { order: 'dayFirst', date: '2026-01-04' },
          { order: 'monthFirst', date: '2026-04-01' },
        ],
      },
    ]);
  });

  test('is reported when the column mixes orders', async () => {
    const { ambiguities } = await parseDates([
      '04/01/2026',
      '23/02/2026',
      '24/02/2026',
      '02/25/2026',
    ]);

    expect(ambiguities).toMatchObject([{ kind: 'dateOrder', value: 'dayFirst' }]);
  });

  test("follows the owner's choice", async () => {
    const { dates } = await parseDates(['04/01/2026'], { overrides: { dateOrder: 'monthFirst' } });

    expect(dates).toEqual(['2026-04-01']);
  });

  test('puts a two-digit year first when that spans fewer years', async () => {
    expect((await parseDates(['26-03-01', '26-03-15'])).dates).toEqual([
      '2026-03-01',
      '2026-03-15',
    ]);
  });
});

describe('a mark before three digits', () => {
  const MIXED_ROWS = ['-2.000;EUR', '-41.75;EUR', '-2.000;KWD'];

  test('groups thousands in EUR and starts the decimals in KWD', async () => {
    expect((await parseRows('Amount;Currency', MIXED_ROWS)).amounts).toEqual([
      -200_000, -4175, -2000,
    ]);
  });

  test('starts the decimals in a file of KWD only', async () => {
    expect(await parseRows('Amount;Currency', ['-2.000;KWD'])).toMatchObject({
      amounts: [-2000],
      ambiguities: [],
    });
  });

  test('is reported with both readings', async () => {
    expect((await parseRows('Amount;Currency', MIXED_ROWS)).ambiguities).toMatchObject([
      {
        value: 'grouping',
        cellText: '-2.000',
        amountMinorByRole: { grouping: 200_000, decimal: 200 },
      },
    ]);
  });

  test("follows the owner's choice", async () => {
    const { amounts } = await parseRows('Amount;Currency', MIXED_ROWS, {
      overrides: { markRole: 'decimal' },
    });

    expect(amounts).toEqual([-200, -4175, -2000]);
  });

  test('is certain when another row has the other decimal mark', async () => {
    expect(await parseRows('Amount', ['-2.000', '-41,75'])).toMatchObject({
      amounts: [-200_000, -4175],
      ambiguities: [],
    });
  });

  test.each([
    ['de-DE', -200_000],
    ['en-US', -200],
  ])('follows the region %s when no row decides', async (locale, expectedAmount) => {
    expect((await parseRows('Amount', ['-2.000'], { locale })).amounts).toEqual([expectedAmount]);
  });

  test('starts the decimals in a file of unrounded amounts', async () => {
    expect((await parseRows('Amount', ['-33.335', '-1250.125'])).amounts).toEqual([
      -3334, -125_013,
    ]);
  });
});

describe('signs', () => {
  test('a true minus before a decimal comma is an expense', async () => {
    expect((await parseRows('Amount', ['\u221262,00'])).amounts).toEqual([-6200]);
  });

  test('unsigned amounts are expenses, and are reported', async () => {
    expect(await parseRows('Amount', ['4', '5'])).toMatchObject({
      amounts: [-400, -500],
      ambiguities: [{ kind: 'positiveType', value: 'expense' }],
    });
  });

  test('the owner can read unsigned amounts as income', async () => {
    const { amounts } = await parseRows('Amount', ['4'], { overrides: { positiveType: 'income' } });

    expect(amounts).toEqual([400]);
  });

  test('a plus sign among unsigned amounts is income', async () => {
    expect((await parseRows('Amount', ['4', '+5'])).amounts).toEqual([-400, 500]);
  });

  test('mostly positive amounts are card charges', async () => {
    const { amounts } = await parseRows('Amount', ['1', '2', '3', '4', '-5']);

    expect(amounts).toEqual([-100, -200, -300, -400, 500]);
  });

  test('an expense with the opposite sign is a refund, and is reported', async () => {
    expect(await parseRows('Type;Amount', ['Expense;-4', 'Expense;-5', 'Expense;3'])).toMatchObject(
      {
        amounts: [-400, -500, 300],
        ambiguities: [{ kind: 'oppositeSign', rowNumber: 4 }],
      },
    );
  });

  test('the owner can have the opposite sign ignored', async () => {
    const { amounts } = await parseRows('Debit', ['4', '5', '-3'], {
      overrides: { oppositeSign: 'ignored' },
    });

    expect(amounts).toEqual([-400, -500, -300]);
  });
});

describe('rates', () => {
  test.each([
    ['a base currency column', 'Base amount;Base currency', '-9.20;EUR', '0.92'],
    ['a column named after the base currency', 'EUR', '9.20', '0.92'],
    ['a rate column', 'Rate;Base currency', '0.925;EUR', '0.925'],
    ['another base currency', 'Rate;Base currency', '0.79;GBP', null],
    ['a rate of unknown direction', 'Exchange rate', '1.08', null],
    ['an amount in an unknown currency', 'Converted amount', '-9.20', null],
    ['a rate that makes the amount too large', 'Rate;Base currency', '1e15;EUR', null],
  ])('with %s', async (_description, headers, cells, expectedRate) => {
    const { rates } = await parseRows(`Amount;Currency;${headers}`, [`-10.00;USD;${cells}`]);

    expect(rates).toEqual([expectedRate]);
  });

  test("unconverted rows identify the file's base currency", async () => {
    const { rates } = await parseRows('Amount;Currency;Converted amount', [
      '-10;USD;-9.20',
      '-5;EUR;-5',
    ]);

    expect(rates).toEqual(['0.92', '1']);
  });
});
