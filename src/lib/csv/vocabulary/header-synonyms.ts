import type { CsvField } from '../csv-types';

const DESCRIPTION = `description, transaction description, desc, narrative, narration, particulars,
  transaction details, transaction remarks, details, detail, beschreibung, verwendungszweck,
  buchungstext, libellé, libellé opération, libellé simplifié, intitulé, concepto, descripción,
  detalle, descrizione, causale, descrição, histórico, omschrijving, omschrijving-1, opis,
  opis operacji, tytuł, popis, text, tekst, beskrivning, beskrivelse, forklaring, selitys, açıklama,
  описание, keterangan, diễn giải, 内容, 摘要, 내용, 적요`;

const CURRENCY = `currency, currency code, source currency, ccy, cur, curr, währung, devise, moneda,
  divisa, valuta, moeda, munt, muntsoort, waluta, měna, valuutta, para birimi, валюта, mata uang,
  tiền tệ, 通貨, 货币, 币种, 통화, 화폐`;

const TYPE = `type, transaction type, entry type, kind, typ, art, umsatztyp, tipo, soort, rodzaj,
  tür, тип, jenis, loại, 種別, 类型, 구분`;

/**
 * The headers of each field, the preferred one first, compared by getTermKey. Fields are assigned in
 * this order and a column is assigned once, so a header that several fields list goes to the first
 * field that has no better column.
 */
export const HEADER_SYNONYMS: Record<CsvField, string> = {
  amount: `amount, transaction amount, amt, gross, gross amount, source amount, billing amount, betrag,
    umsatz, brutto, montant, importe, monto, importo, valor, montante, bedrag, transactiebedrag,
    kwota, kwota operacji, kwota transakcji, částka, belopp, beløb, beløp, määrä, összeg, tutar,
    сумма, сумма операции, сума, jumlah, số tiền, 金額, 金额, 금액, total amount, total cost,
    total price, cost, total, sum, summe, summa, suma, somme, price, value, money, how much, net, net amount,
    kosten, preis, prix, coût, precio, cantidad, prezzo, preço, prijs, cena`,
  debit: `debit, debits, debit amount, amount debit, dr, dr amount, outflow, money out, paid out, out,
    outgoing, outgoings, withdrawal, withdrawals, withdrawal amount, withdrawal amt, expense,
    expenses, expense amount, expenditure, spent, amount spent, spend, spending, amount paid, paid,
    charge, charges, soll, ausgabe, ausgaben, ausgang, belastung, dépense, dépenses, cargo, cargos,
    debe, gasto, gastos, débito, uscite, addebiti, dare, saída, saídas, despesa, despesas, af,
    uitgaven, obciążenia, wydatki, uttag, ut, ut fra konto, расход, 支出, 出金, 지출, 출금, amount out`,
  credit: `credit, credits, credit amount, amount credit, cr, cr amount, inflow, money in, paid in, in,
    incoming, deposit, deposits, deposit amount, deposit amt, income, income amount, received,
    amount received, earned, haben, einnahme, einnahmen, eingang, gutschrift, recette, recettes,
    abono, abonos, haber, ingreso, ingresos, crédito, entrate, accrediti, avere, entrada, entradas,
    receita, receitas, bij, inkomsten, uznania, przychody, insättning, inn, inn på konto, доход,
    приход, 収入, 收入, 入金, 수입, 입금, amount in`,
  // Charged in addition to the amount.
  fee: 'fee, fees, source fee amount, gebühr',
  date: `date, transaction date, trans date, txn date, tran date, date of transaction, purchase date,
    date time, date and time, started date, created on, booking date, payment date, entry date,
    posting date, post date, posted date, date posted, completed date, datum, buchungstag,
    buchungsdatum, belegdatum, buchung, date opération, date d'opération, date op, date comptable,
    date de comptabilisation, fecha, fecha operación, fecha de operación, data, data operazione,
    data contabile, data lançamento, data movimento, data transakcji, data operacji, data księgowania,
    transactiedatum, boekingsdatum, transaktionsdatum, bokföringsdag, bokföringsdatum, dato,
    päivämäärä, kirjauspäivä, tarih, дата, дата операции, tanggal, ngày, 日付, 日期, 交易时间, 날짜,
    value date, value dt, wertstellung, valutadatum, date de valeur, fecha valor, timestamp,
    occurred at, created at, created, when, day, period, time`,
  time: `time, transaction time, set time, uhrzeit, zeit, heure, hora, ora, tijd, godzina, время, 時刻,
    时间, 시간`,
  utcOffset: 'utc offset',
  currency: CURRENCY,
  // The amount in a second currency. A column that is named by a currency code also counts.
  baseAmount: `base amount, converted amount, ref currency amount, in main currency, amount 2,
    foreign amount, local amount, original amount, target amount, exchange to amount`,
  baseCurrency: `base currency, main currency, currency 2, foreign currency code, local currency,
    original currency, target currency, exchange to, currency`,
  rate: 'rate, rate to base, exchange rate, fx rate',
  // Income or expense. An "income" column holds true or false.
  type: `income/expense, expense/income, income or expense, direction, in/out, debit/credit,
    credit/debit, debit or credit, dr/cr, cr/dr, d/c, c/d, credit debit indicator, balance impact,
    income, is income, soll/haben, s/h, af bij, sens, 収入/支出, 收/支, 수입/지출, ${TYPE}`,
  // A second type column, which can only mark a transfer or a balance.
  subtype: TYPE,
  category: `category, category name, categories, main category, parent category, expense category,
    spending category, expense type, envelope, to account / to category, kategorie, hauptkategorie,
    catégorie, categoría, kategoria, kategori, категория, danh mục, nhóm, カテゴリ, カテゴリー, 大項目,
    分類, 分类, 类别, 분류, 카테고리, subcategory, category group`,
  // payee, note and description are joined into the transaction's note.
  payee: `payee, payee name, merchant, merchant name, title, name, partner name, counterparty,
    counterparty name, vendor, store, shop, beneficiary, recipient, target name, where, empfänger,
    zahlungsempfänger, zahlungsempfänger*in, auftraggeber/empfänger, auftraggeber/begünstigter,
    begünstigter/auftraggeber, beguenstigter/zahlungspflichtiger, name zahlungsbeteiligter,
    bénéficiaire, tiers, beneficiario, comercio, estabelecimento, título, naam / omschrijving,
    naam tegenpartij, naam, odbiorca, mottagare, saaja/maksaja, 交易对方, ${DESCRIPTION}`,
  note: `note, notes, memo, notes and #tags, comment, comments, remark, remarks, notiz, notizen,
    bemerkung, kommentar, commentaire, nota, notas, comentario, observaciones, observação,
    mededelingen, notatka, poznámka, viesti, комментарий, примечание, catatan, ghi chú, メモ, 备注, 메모,
    item, items, what, what for, purpose, ${DESCRIPTION}, payment reference, transaction, expense`,
  description: 'description',
  tags: 'tags, tag, labels, label, etiquetas, étiquettes, schlagwörter, метки, タグ, 标签, 태그',
  archived: 'archived',
  account: 'account, account name',
  // True or false, or the name of the other account.
  transfer: 'transfer, transfers, is transfer, transfer account, umbuchung, 振替',
  status: 'status, state, transaction status, statut, état, estado, stato, статус, info',
};
