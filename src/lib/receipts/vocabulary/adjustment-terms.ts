// Terms for amounts between the subtotal and the total. The syntax is described at compileTerms.

export const TAX_TERMS = `*tax, taxes, tax total, tax amount, tax amt, tax due, tax incl, tx, txtl,
  vat, total vat, vat total, vat amount, *gst*, hst, pst, qst, sst, tps, tvq, *mwst*, must, ust,
  steuer, mehrwertst, *tva, taxe, iva, total iva, igic, impuesto, imposto, tributos, cuota, imposta,
  btw, ptu, suma ptu, podatek, dph, *moms*, mva, alv, vsk, cukai, pajak, ppn, pb, pbi, pjk, p rest,
  afa, pdv, ddv, *kdv`;

export const SURCHARGE_TERMS = `tip, tips, tip amount, total tip, serv charge, gratuity, grat,
  service, serv, svc*, srv*, s c, s charge, surcharge, delivery, shipping, fee, fees, donation,
  trinkgeld, bedienung, pourboire, propina, servicio, gorjeta, servico, mancia, servizio, coperto,
  fooi, napiwek, spropitne, dricks, drikkepenge, servis, layanan`;

export const TIP_SUGGESTION_TERMS = `suggest, recommended, tip guide, gratuity guide, quick guide,
  tipping, convenience, gratuity example, tip calc, sugerid, suggere`;

export const DISCOUNT_TERMS = `discount, disc, dsc, total disc, saving, *saved, save, coupon,
  promo*, markdown, rebate, rabat*, nachlass, gespart, ersparnis, sparen, remise, reduction,
  economi, avantage, descuento, dto, ahorr*, desconto, poupanca, poupou, sconto, sconti, risparmi,
  korting, voordeel, bespaar, opust*, upust, sleva, slevy, usetril, alennus, diskaun, diskon,
  potongan, hemat, jimat`;

export const ROUNDING_TERMS = `rounding, rounded, round, round off, r off, rnd, adj, adjust,
  rundung, arrondi, redondeo, arredond, arrotond, afronding, zaokr*, avrund, afrund, utjamning,
  pyoristys, pembulatan, pelarasan, penggenapan, bundar`;
