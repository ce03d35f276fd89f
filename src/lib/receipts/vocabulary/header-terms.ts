// Terms in header rows that are not the merchant's name. The syntax is described at compileTerms.

export const ADDRESS_TERMS = `street, st, *road, rd, avenue, ave, av, avda, *blvd, boulevard, bd,
  drive, dr, lane, ln, highway, hwy, pkwy, parkway, way, suite, ste, unit, floor, flr, level,
  po box, mall, plaza, retail park, shopping cent, strasse, strabe, *str, *platz, *weg, *gasse,
  allee, rue, route, chemin, quai, cedex, calle, avenida, carrer, ctra, paseo, rua, praca, estrada,
  via, viale, piazza, corso, straat, *laan, *plein, gracht, ul, ulica, aleja, namesti, *gatan,
  *vagen, *gade, *vej, *veien, *gata, *katu, jalan*, jln, jl, lorong, taman, tmn, bandar, lot,
  persiaran`;

export const CONTACT_TERMS = `tel, telp, telef*, telephone, tlf, tfno, phone, ph, fax, www*, http*,
  e mail, reg no, co no, co reg, company no, company reg, registration, roc, gst*, vat, abn, ust,
  uid, steuer, siret, siren, tva, nif, cif, cnpj, contribuinte, p iva, btw, kvk, nip, ico, dic,
  org nr, cvr, y tunnus, npwp, oib`;

/** Document titles, order types, card networks and the fields of a transaction. */
export const DOCUMENT_TERMS = `receipt, invoice, ^bill$, copy, duplicate, reprint, order, check,
  chk, table, tbl, guest*, server, cashier, served, manager, mgr, operator, customer, member, date,
  time, terminal, trans, transaction, register, sale, sales, purchase, dine in, take out, take away,
  to go, eat in, drive thru, qty, item, items, description, ^price$, ^total$, subtotal, ^paid$,
  ^delivery$, ^pick up$, ^carry out$, for here, visa, mastercard, credit card, cardholder, pump,
  powered by, worldpay, barclaycard, elavon, sumup, zettle, amount, eur, euro, rechnung, quittung,
  beleg, kassenbon, kundenbeleg, bon, kasse, tisch, datum, filiale, ticket, facture, caisse, client,
  factura, fatura, recibo, mesa, original, documento, scontrino, fiscal, kassabon, paragon,
  fiskalny, uctenka, doklad, kvitto, kvittering, kuitti, resit, struk, kasir`;

/** Greetings, surveys, advertising and opening hours. */
export const MESSAGE_TERMS = `thank*, welcome, please, survey, feedback, chance to, to win, visit,
  your*, tell us, save money, see back, expect, rewards, download, offer*, coupon, gift card,
  buy one, prices, hiring, hours, every day, open daily, monday, returnable, refund, goods sold,
  how was, how are we, how did, we value, opinion, follow us, like us, sign up, come again,
  call again, have a nice, low price, sweepstake, ^free, danke, vielen dank, willkommen,
  offnungszeit, uhr, ihr*, merci, bienvenue, bonjour, votre, vous, ouvert, horaires, lundi, gracias,
  bienvenid, obrigad, grazie, benvenut, bedankt, welkom, dziekujemy, dekujeme, valkommen, velkommen,
  oppet*, kiitos, terima kasih, selamat`;

/** These mark a message only in a longer phrase, as they also occur in names: "Daily Grind". */
export const WEAK_MESSAGE_TERMS = `you, we, our, us, it, is, for, more, get, win, join, earn, save,
  free, or, with, apply, open, daily, sunday, mon, sie, wir, tack, takk`;
