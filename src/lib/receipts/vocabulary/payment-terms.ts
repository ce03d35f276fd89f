// Terms for how the total was paid. The syntax is described at compileTerms.

/** Money handed over, which can exceed the total. */
export const TENDER_TERMS = `*cash, cash amount, cash total, cash idr, cash rm, cash rp, tender,
  *tend, *paid, payment, pay, received, ^bar$, bar eur, bargeld, barzahlung, gegeben, geg, bezahlt,
  zahlung, espece, recu, paiement, reglement, paye, efectivo, entregado, entrega, pagado, pago,
  contado, dinheiro, numerario, pagamento, contant, pagato, kontant, betaald, betaling, gotowka,
  platnosc, wplata, zaplacono, hotovost, hotove, placeno, platba, mottaget, betalt, kateinen,
  tunai, bayar*, *bayar, pembayaran, keszpenz, gotovina, nakit`;

export const CARD_TERMS = `^card$, by card, card pay, card sale, card tend, gift card, bank card,
  master card, girocard, cashless, *visa*, ^master$, ^m c$, amex, american express, discover,
  maestro, debit*, credit, interac, eftpos, eft, contactless, ^charge$, charged, apple pay,
  google pay, paypal, ebt, *karte*, ec, ec cash, carte, bancaire, cb, sans contact, tarjeta,
  cartao, multibanco, carta, bancomat, elettronico, ^pin$, pinnen, pinpas, bancontact, karta,
  kartou, kort, dankort, kontokort, bankkort, bank axept, ^bank$, kortti, swish, vipps, twint,
  kredit, kad, kartu, edc, qris, kartica, bankkartya`;

export const CHANGE_TERMS = `change, chng, chg due, cg, cash back, due back, ruckgeld, zuruck,
  wechselgeld, retour, restgeld, rendu, a rendre, monnaie, cambio, canvi, vuelto, devolver, troco,
  resto, wisselgeld, terug, reszta, vraceno, vratit, nazpet, tillbaka, vaxel, tilbake, tilbage,
  veksel, byttepenge, retur, takaisin, baki, kembali`;
