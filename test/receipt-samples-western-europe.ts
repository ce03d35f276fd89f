import type { ReceiptSample } from './receipt-lines';

export const WESTERN_EUROPE_SAMPLES: ReceiptSample[] = [
  {
    description: 'German bakery',
    locale: 'de-DE',
    currency: 'EUR',
    expected: { total: '6.85', merchant: 'Bäckerei Sonnenkorn' },
    text: `
      Bäckerei Sonnenkorn GmbH & Co. KG
      Lindenstraße 12
      50674 Köln
      Roggenbrot | 4,20 A
      Kaffee | 2,65 B
      S U M M E | EUR | 6,85
      Geg. BAR | EUR | 10,00
      Rückgeld BAR | EUR | 3,15
      Steuer % | Netto | Steuer | Brutto
      A= 7,0% | 3,93 | 0,27 | 4,20
      B= 19,0% | 2,23 | 0,42 | 2,65
      Gesamtbetrag | 6,16 | 0,69 | 6,85
      04.03.2026 | 07:41 | Bon-Nr.:4410`,
  },
  {
    description: 'German restaurant',
    locale: 'de-DE',
    currency: 'EUR',
    expected: { total: '43.80', merchant: 'Gasthaus zur Linde' },
    text: `
      Gasthaus zur Linde
      Inh. Peter Brandt
      Am Markt 3
      Rechnung Nr. 221
      Tisch 4 | 4.3.2026
      2 x Schnitzel | 17,90 | 35,80
      2 x Pils | 4,00 | 8,00
      Nettoumsatz | 36,81
      MwSt 19% | 6,99
      # Bar | 43,80`,
  },
  {
    description: 'Swiss restaurant with a euro equivalent',
    locale: 'de-CH',
    currency: 'CHF',
    expected: { total: '54.50', merchant: 'Berghaus Alpenblick' },
    text: `
      Berghaus Alpenblick
      3818 Grindelwald
      Rech.Nr. 4572 | 04.03.2026/13:29:17
      2xLatte | à 4.50 CHF | 9.00
      1xRösti | à 45.50 CHF | 45.50
      # Total : CHF | 54.50
      Incl. 8.1% MwSt 54.50 CHF: | 4.08
      Entspricht in Euro | 57.33 EUR`,
  },
  {
    description: 'French brasserie',
    locale: 'fr-FR',
    currency: 'EUR',
    expected: { total: '47.50', merchant: 'Le Petit Héron' },
    text: `
      LE PETIT HÉRON
      11 rue des Tilleuls
      75006 PARIS
      SIRET 123 456 789 00012
      TABLE 12 | 2 COUVERTS
      2 PLAT DU JOUR | 38,00
      1 PICHET | 9,50
      TOTAL HT | 42,47
      TVA 10% | 3,45
      TVA 20% | 1,58
      TOTAL TTC | 47,50 €
      Total par couvert | 23,75
      Mercredi 4 mars 2026 13:12`,
  },
  {
    description: 'French supermarket',
    locale: 'fr-FR',
    currency: 'EUR',
    expected: { total: '1204.90', merchant: 'Bonpanier' },
    text: `
      # BONPANIER
      Ouvert du lundi au samedi
      de 8h30 à 20h00
      Tel : 01.45.55.01.99
      TELEVISEUR | 1 199,00€
      PILES | 5,90€
      2 ARTICLE(S) TOTAL A PAYER | 1 204,90€
      CB EMV | 1 204,90€
      04.03.26 18:44`,
  },
  {
    description: 'Spanish bar',
    locale: 'es-ES',
    currency: 'EUR',
    expected: { total: '23.10', merchant: 'Taberna El Olivo' },
    text: `
      TABERNA EL OLIVO
      Hosteleria Ruiz S.L.
      C/ Mayor, 14
      CIF B12345678
      FACTURA SIMPLIFICADA
      Fecha: 04/03/2026
      UDS | DESCRIPCION | PVP | IMPORTE
      2 | Caña | 2,55 | 5,10
      1 | Pulpo | 18,00 | 18,00
      Base imponible | 21,00
      IVA 10% | 2,10
      TOTAL (IVA incluido) | 23,10
      Entregado | 30,00
      Cambio | 6,90`,
  },
  {
    description: 'Italian pharmacy',
    locale: 'it-IT',
    currency: 'EUR',
    expected: { total: '15.40', merchant: 'Farmacia San Rocco' },
    text: `
      FARMACIA SAN ROCCO
      Via Garibaldi 8
      P.IVA 01234567890
      DOCUMENTO COMMERCIALE
      di vendita o prestazione
      SCIROPPO | 10% | 9,90
      CEROTTI | 22% | 5,50
      TOTALE COMPLESSIVO | 15,40
      di cui IVA | 1,89
      Pagamento contante | 20,00
      Resto | 4,60
      Importo pagato | 15,40
      04-03-2026 10:12`,
  },
  {
    description: 'Portuguese cafe',
    locale: 'pt-PT',
    currency: 'EUR',
    expected: { total: '5.30', merchant: 'Pastelaria Aurora' },
    text: `
      Pastelaria Aurora, Lda.
      Rua das Flores 21
      4050-265 Porto
      NIF: 501234567
      Fatura Simplificada FS 1/2210
      2026-03-04 09:10
      Qt | Artigo | IVA | Total
      2 | Galão | 13% | 2,80
      2 | Nata | 13% | 2,50
      Total | 5,30 €
      Taxa | Base | IVA | Total
      13,00 | 4,69 | 0,61 | 5,30`,
  },
  {
    description: 'Dutch supermarket',
    locale: 'nl-NL',
    currency: 'EUR',
    expected: { total: '8.27', merchant: 'De Groene Mand' },
    text: `
      De Groene Mand
      Kerkstraat 41
      AANTAL | OMSCHRIJVING | PRIJS | BEDRAG
      1 | KAAS | 6,98
      1 | MELK | 2,29
      2 | SUBTOTAAL | 9,27
      BONUS | KAAS | -1,00
      UW VOORDEEL | 1,00
      TOTAAL | 8,27
      BETAALD MET:
      PINNEN | 8,27
      BTW | OVER | EUR
      9% | 7,59 | 0,68
      TOTAAL | 7,59 | 0,68
      17:02 | 4-3-2026`,
  },
  {
    description: 'German hotel invoice',
    locale: 'de-DE',
    currency: 'EUR',
    expected: { total: '218.00', merchant: 'Hotel Seeblick' },
    text: `
      # Hotel Seeblick
      Uferweg 2
      Herr Max Muster
      Anreise: 02.03.2026
      Abreise: 04.03.2026
      Datum: 04.03.2026
      02.03.2026 | Übernachtung | 109,00
      03.03.2026 | Übernachtung | 109,00
      04.03.2026 | Mastercard | -218,00
      Total | 218,00 | 218,00
      Offener Betrag | 0,00 EUR`,
  },
  {
    description: 'German train ticket with a price',
    locale: 'de-DE',
    currency: 'EUR',
    expected: { total: '3.40', merchant: 'Stadtbahn Nord' },
    text: `
      Stadtbahn Nord
      Einzelfahrkarte
      Gültig ab 04.03.26 08:12
      Preis: | ***3,40 EUR
      inkl. 7% MwSt`,
  },
];
