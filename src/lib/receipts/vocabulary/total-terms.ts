// Terms that name or qualify a sum. The syntax is described at compileTerms.

/** Names the final amount, in preference to a plain total. */
export const AMOUNT_DUE_TERMS = {
  english: `grand total, grand ttl, =g total, =gr total, amount due, amt due, balance due, bal due,
    total due, due, to pay, payable, please pay, pay this amount, net total, nett total, nett,
    final total, order total, check total, bill total, total bill, invoice total, owed, owing`,
  german: 'zu zahlen, zahlen, zahlbetrag, endbetrag, endsumme, rechnungsbetrag, gesamtbetrag',
  french: 'a payer, a regler, montant du, total general',
  iberian: 'a pagar, importe total, valor total, total geral',
  italian: 'totale complessivo, da pagare, totale dovuto',
  dutch: 'te betalen, eindtotaal, te voldoen',
  polish: 'do zaplaty',
  czech: 'k uhrade, k platbe, k zaplaceni, na uhradu',
  nordic: 'att betala, a betale, at betale, til betaling, maksettava',
  malay: 'jumlah besar, jumlah bersih, perlu dibayar, tagihan',
  other: 'fizetendo, za platiti, za placilo, de plata, odenecek',
};

export const TOTAL_TERMS = {
  english: '*total*, ^tot, ttl, ^tl$, bill amount, gross amount',
  german: '*summe, summe eur, gesamt',
  dutch: 'totaal',
  polish: 'suma, suma pln, razem',
  czech: 'celkem, celkova, celkom, spolu, soucet',
  nordic: 'summa, ^sum, i alt, yhteensa, yht, samtals',
  malay: 'jumlah, jml',
  other: 'osszesen, ukupno, skupaj, toplam, kokku, kopa, is viso, tong cong',
};

/** Often labels the total, but also column headers, card slips and order types. */
export const GENERIC_AMOUNT_TERMS = {
  english: `amount, amt, balance, bal, ^sale$, ^sales$, ^price$, fuel sale, sale amt, purchase,
    gross, fare, parking fee, dine in, eat in, take out, take away, carry out, to go, drive thru,
    for here`,
  german: 'betrag, brutto, parkgebuhr, fahrpreis, ^preis$',
  french: 'montant, ttc, somme, ^prix$',
  iberian: 'importe, import, valor, montante, monto',
  italian: 'importo',
  dutch: 'bedrag',
  polish: 'kwota',
  czech: 'castka',
  nordic: 'belopp, belop, belob, kop, kjop, kob',
  malay: 'amaun',
  other: 'iznos, tutar',
};

export const SUBTOTAL_TERMS = {
  english: 'sub tot, sub ttl, sub tl, ^sub$, sbtl, =s total, item total, items total, merchandise',
  german: 'zwischensumme, zw summe, zwischentotal',
  french: 'sous total',
  italian: 'parziale',
  polish: 'podsuma',
  czech: 'mezisoucet',
  nordic: 'delsumma, delsum, mellansumma, mellemsum, valisumma',
  malay: 'jumlah kecil, sub jumlah, harga jual',
};

/** An amount before tax. */
export const NET_TERMS = `net, netto*, neto, ht, total ht, htva, hors taxe, base, imponibl,
  imponibile, taxable, vatable, incidencia, liquido, zaklad, sprzed, veroton, dpp, osnovica`;

/** Next to a total term, limits it to a part of the order. */
export const SECTION_TERMS = `food*, bar total, drink*, beverage, bev, liquor, wine, beer, bar,
  grocery, seat, guest, supplies, dept, gross`;

export const INCLUSIVE_TERMS = `*inc, *incl*, *inkl*, inc gst, inc vat, inc tax, with, *w tax,
  *after*, ttc, tvac, mit, avec, con, com, c iva, met, med, vcetne, vc, s dph, termasuk, setelah,
  compris`;

export const EXCLUSIVE_TERMS = `ex, *ex vat, *ex tax, *excl*, *exkl*, *ekskl*, before, pre tax,
  without, w o, ohne, sans, sin, sem, s iva, senza, zonder, bez, utan, uten, uden, sebelum`;

/** Next to a total term, marks a number without decimals as a count. */
export const COUNT_TERMS = `*item*, itm*, *qty*, quantit, number, count, pcs, units, sold, no,
  guests, artikel, posten, anzahl, article, articulo, artigo, articoli, art, itens, pezzi, nombre,
  aantal, antal*, polozek, kuantiti, menu`;

/** Amounts that are not part of the purchase. */
export const UNRELATED_TERMS = `points, point, pts, reward, loyalty, remaining, card bal, new bal,
  prev bal, previous, beg bal, end bal, ending bal, opening bal, closing bal, available,
  account bal, year to date, spend, per person, per guest, par couvert, pro person, por persona,
  ytd, this year, qualifying, eligible, fsa, win, chance, exchange rate, punkte, guthaben, solde,
  cagnotte, fidelite, puntos, pontos, acumul, punti, punten, poin, poang`;

/** Words that are recognized with one wrong, missing or extra letter. */
export const CORRECTABLE_WORDS = `total, subtotal, grandtotal, amount, balance, change, rounding,
  discount, savings, gratuity, payment, tendered, inclusive, including, excluding, mastercard,
  summe, gesamt, zahlen, betrag, ruckgeld, gegeben, montant, especes, efectivo, betalen, zaplaty,
  gotowka, celkem, yhteensa, jumlah, tunai, kembali, kembalian`;

/** Real words that are one edit from a correctable word. */
export const SIMILAR_WORDS = `charge, chance, chang, mount, summer, summa, somme, tonal, tuna,
  tunas, shavings, contant, betaling, betale, zahler`;
