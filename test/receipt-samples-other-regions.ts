import type { ReceiptSample } from './receipt-lines';

export const OTHER_REGION_SAMPLES: ReceiptSample[] = [
  {
    description: 'Brazilian market',
    locale: 'pt-BR',
    currency: 'BRL',
    expected: { total: '31.40', merchant: 'Mercado Boa Vista' },
    text: `
      MERCADO BOA VISTA LTDA
      CNPJ: 12.345.678/0001-90
      ARROZ 5KG | 24,90
      FEIJAO | 8,50
      Qtd. total de itens | 2
      Valor total R$ | 33,40
      Desconto R$ | 2,00
      Valor a Pagar R$ | 31,40
      Dinheiro | 50,00
      Troco R$ | 18,60
      04/03/2026 11:02:44
      Tributos Totais Incidentes | 6,12`,
  },
  {
    description: 'Polish shop',
    locale: 'pl-PL',
    currency: 'PLN',
    expected: { total: '21.48', merchant: 'Delikatesy Jagoda' },
    text: `
      DELIKATESY JAGODA Sp. z o.o.
      ul. Długa 5
      31-147 Kraków
      NIP 676-000-00-00
      2026-03-04 | nr wydr. 4410
      PARAGON FISKALNY
      Chleb | 1 x6,49 | 6,49C
      Kawa | 1 x14,99 | 14,99A
      SPRZEDAŻ OPODATK. A | 14,99
      PTU A 23,00 % | 2,80
      SPRZEDAŻ OPODATK. C | 6,49
      PTU C 5,00 % | 0,31
      SUMA PTU | 3,11
      # SUMA PLN | 21,48
      Gotówka | 50,00
      Reszta | 28,52`,
  },
  {
    description: 'Czech pub with whole crowns',
    locale: 'cs-CZ',
    currency: 'CZK',
    expected: { total: '385.00', merchant: 'Hostinec U Lípy' },
    text: `
      Hostinec U Lípy
      Vodičkova 12, Praha 1
      IČO: 12345678
      Datum: 4. 3. 2026 19:40
      2x Pivo | 118,00
      1x Guláš | 267,00
      Základ 12% | 343,75
      DPH 12% | 41,25
      Celkem | 385 Kč`,
  },
  {
    description: 'Czech cafe without decimals',
    locale: 'cs-CZ',
    currency: 'CZK',
    expected: { total: '1250.00', merchant: 'Kavárna Slunce' },
    text: `
      Kavárna Slunce s.r.o.
      04.03.2026 10:00
      Dort | 1 100 Kč
      Káva | 150 Kč
      Celkem k úhradě | 1 250 Kč
      Celkem EUR | 50,00`,
  },
  {
    description: 'Swedish shop',
    locale: 'sv-SE',
    currency: 'SEK',
    expected: { total: '87.00', merchant: 'Norrgården Livs' },
    text: `
      Norrgården Livs AB
      Storgatan 4
      Org.nr 556000-0000
      Mjölk | 18,90
      Kaffe | 67,90
      Öresavrundning | 0,20
      ATT BETALA ( 2 ARTIKLAR ) | 87,00
      Kontant | 100,00
      Tillbaka | 13,00
      Moms% | Moms | Netto | Brutto
      12,00 | 9,30 | 77,50 | 86,80
      2026-03-04 16:20`,
  },
  {
    description: 'Norwegian kiosk',
    locale: 'nb-NO',
    currency: 'NOK',
    expected: { total: '94.00', merchant: 'Fjordkiosken' },
    text: `
      FJORDKIOSKEN AS
      Org.nr 912 345 678 MVA
      Salgskvittering 04.03.26 08:01
      Kaffe | 39,00
      Bolle | 55,00
      Sum 2 varer | 94,00
      Bank | 94,00
      Mva% | Grunnlag | Mva | Totalt
      15 | 81,74 | 12,26 | 94,00`,
  },
  {
    description: 'Danish bakery',
    locale: 'da-DK',
    currency: 'DKK',
    expected: { total: '72.00', merchant: 'Havnens Bageri' },
    text: `
      HAVNENS BAGERI
      Nyhavn 3
      Rugbrød | 42,00
      Kanelsnegl | 30,00
      I ALT | 72,00
      Dankort | 72,00
      Heraf moms | 14,40
      04 03 2026 07:55`,
  },
  {
    description: 'Finnish shop',
    locale: 'fi-FI',
    currency: 'EUR',
    expected: { total: '7.84', merchant: 'Kulmakauppa' },
    text: `
      KULMAKAUPPA OY
      Y-tunnus 1234567-8
      K2 M101/4410 | 17:31 | 4.3.2026
      Ruisleipä | 2,85
      Juusto | 4,99
      YHTEENSÄ | 7,84
      ALV | VEROTON | VERO | VEROLLINEN
      14,00% | 6,88 | 0,96 | 7,84`,
  },
  {
    description: 'Malaysian shop with rounding',
    locale: 'ms-MY',
    currency: 'MYR',
    expected: { total: '12.70', merchant: 'Kedai Seri Murni Sdn Bhd' },
    text: `
      KEDAI SERI MURNI
      SDN BHD (123456-A)
      NO 5, JALAN MAWAR 2
      Tarikh: 04/03/2026
      BERAS | 12.72
      Jumlah | RM 12.72
      Pelarasan | -0.02
      Jumlah Bersih | RM 12.70
      Tunai | RM 20.00
      Baki | RM 7.30`,
  },
  {
    description: 'Indonesian restaurant',
    locale: 'id-ID',
    currency: 'IDR',
    expected: { total: '60500', merchant: 'Warung Bu Sari' },
    text: `
      WARUNG BU SARI
      Jl. Melati No. 8
      04 Maret 2026 12:30
      2 Nasi Goreng | 55.000
      Subtotal | 55.000
      PB1 10% | 5.500
      Total | Rp 60.500
      Tunai | 100.000
      Kembali | 39.500`,
  },
  {
    description: 'Hungarian shop',
    locale: 'hu-HU',
    currency: 'HUF',
    expected: { total: '2480', merchant: 'Napraforgó' },
    text: `
      NAPRAFORGÓ KFT.
      1052 Budapest, Váci utca 1
      NYUGTA
      KENYÉR | 890 C00
      SAJT | 1 590 C00
      ÖSSZESEN: | 2 480 Ft
      BANKKÁRTYA | 2 480 Ft
      2026.03.04. | 12:10`,
  },
];
