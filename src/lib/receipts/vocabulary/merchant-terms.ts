// Terms in and around a merchant's name. The syntax is described at compileTerms.

/** Legal forms that are left out of the name. */
export const OMITTED_LEGAL_FORMS = `*ltd, limited, *llc, llp, inc, plc, pty, pte, pvt, *gmbh*, mbh,
  ag, kg, ohg, e k, gbr, sarl, s a r l, s a s, eurl, s a, s l, s l u, s a u, lda, ltda, unipessoal,
  s r l, s n c, b v, n v, vof, bvba, sp z o o, sp j, s r o, spol, a s, ab, aps, asa, oy, oyj, kft,
  zrt, d o o`;

/** Malaysian legal forms, which are customarily written as part of the name. */
export const RETAINED_LEGAL_FORMS = '*sdn bhd, sdn*, *bhd, berhad, s b, plt, enterprise';

export const BUSINESS_TERMS = `restaurant, restoran, ristorante, restaurace, restauracja, cafe,
  caffe, coffee, bar, grill*, pub, inn, tavern, bistro, brasserie, diner, kitchen, cuisine, deli,
  delicatessen, eatery, creamery, liquors, pizza*, pizzeria, trattoria, osteria, taqueria, cantina,
  sushi, burger, bbq, steakhouse, house, seafood, buffet, lounge, brewing, brewery, bakery,
  backerei, boulangerie, pastelaria, padaria, market, *markt, *mart, marche, mercado, mercato,
  foods, grocer, superstore, stores, shop, pharmacy, pharmacie, farmacia, apothe, apotek, apteka,
  lekarna, drogerie, hardware, books, stationery, hotel, parking, tankstelle, gasthaus, gasthof,
  trading, company, co, kedai, pasar*, syarikat, perniagaan, toko, warung`;

/** With business terms, these form a description rather than a name: "Authentic Thai Cuisine". */
export const DESCRIPTOR_TERMS = `authentic, fine, dining, family, fresh, food, american, asian,
  chinese, french, greek, indian, italian*, japanese, korean, mediterranean, mexican, thai,
  vietnamese`;

/** Phrases that are followed by the name. */
export const GREETING_TERMS = `welcome to, shopping at, shopping with, dining at, dining with,
  eating at, for choosing, for visiting, for shopping, for shopping at, for shopping with,
  willkommen bei, willkommen im, einkauf bei, bienvenue chez, =bienvenue au, =bienvenue a,
  =bienvenido a, =bienvenidos a, bem vindo ao, benvenuti da, welkom bij, witamy w, vitejte v,
  valkommen till, velkommen til, selamat datang di, selamat datang ke`;

/** Words after a greeting that show that no name follows. */
export const PRONOUN_TERMS = 'us, our, with, at, today, here, and, please, you, uns, nous, notre';

/** Hosts that are not the merchant's own. */
export const SHARED_HOST_TERMS = `gmail, hotmail, yahoo, outlook, facebook, instagram, twitter,
  google, yelp, tripadvisor, survey, feedback, listens, tell*, talk to, opinion, online`;

/** Words that stay in lower case inside a title-cased name. */
export const LOWER_CASE_WORDS =
  'and, of, the, at, on, by, und, am, de, du, des, et, del, di, da, do, van';

/** Words without a vowel that are not initialisms. */
export const CAPITALIZED_ABBREVIATIONS = 'mr, mrs, dr, st, mt, sdn, bhd';
