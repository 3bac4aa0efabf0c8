// The word lists behind the sentence rules, in lower case and without the final dot. A shared text does not name its
// language, so the lists are shared too: a form that is an ordinary word in one of these languages is left out.
const setOf = (...lists) => new Set(lists.join(' ').split(/\s+/));

/** Written with a capital before a name. */
export const TITLES = setOf(
    `mr mrs ms mx messrs mmes mme mlle dr drs prof profs rev revd fr msgr hon rt pres gov sen rep amb atty supt insp det
    gen col maj capt cpt lt lieut cmdr cdr adm brig sgt cpl pvt pfc mt ste sra srta sres dra dña lic ing dott sig hr mgr`
);

/** Always followed by more of the same sentence. */
export const CONNECTIVES = setOf(
    'e.g eg i.e ie cf viz vs v a.k.a incl excl esp approx',
    'z.b d.h bzw vgl ggf evtl inkl bspw sog p.ej ej av avda ул проф т.е т.к डॉ د'
);

/** Ordinary words, or abbreviations when a number follows. */
export const BEFORE_A_NUMBER = setOf(
    `no nos n° nº art arts fig figs tab chap sec sect para par op ex col max min ref refs pop est ca circ ver vers ill tel
    jan mar sat sun wed mon ps gen matt rom cor act sc son reg ann cap`
);

/** Ordinary words or symbols, or abbreviated units when a number comes before. */
export const AFTER_A_NUMBER = setOf('in min sec hr mo mi gal cu cm mm km kg mg ml mph');

/** Abbreviations that may also be the last word of a sentence. */
export const ABBREVIATIONS = setOf(
    `etc &c al st ft jr sr jun esq bros co corp inc ltd llc plc dept univ assn assoc inst govt ave blvd rd hwy ln apt sq
    feb apr jul aug sep sept oct nov dec tue tues thu thur thurs fri ed eds edn vol vols ch pp pt pts eq eqs ibid cit seq ff
    trans anon misc orig resp suppl abbr appt asst avg attn mfg natl intl wm chas geo thos jas robt
    lb lbs oz yd yds qt tsp tbsp hrs mins secs yr yrs wk wks doz deg ph.d calif fla conn tenn ariz okla`,
    'usw nr str abs bd jh mio mrd hrsg ud uds vd pág págs núm aprox ee uu env cie ecc enz blz гг стр руб тыс др см'
);

/** Common first words of a sentence. With a capital, after an abbreviation, they show that a new one has begun. */
export const OPENING_WORDS = setOf(
    `a about according after again all also although an and another any are as at because before besides both but by can
    could despite did does during each even every finally for from furthermore had has have her here his how however i if
    in indeed instead is it its just later let many maybe meanwhile moreover most my neither nevertheless no nobody not
    nothing now of oh on once one only or other others our perhaps please she he several should since so some sometimes
    soon still such thanks that the their then there therefore these they this those though thus to today tomorrow
    unfortunately was we well were what when where whether which while who why with would yes yesterday yet you your`,
    'aber das dann der die ein eine er es ich sie und wir ella ellos pero una yo ce elle il ils je les mais nous он она они это мы я'
);

/** What follows the speaker in `“Who?” Alice asked.` */
export const SPEECH_VERBS = setOf(
    `said says asked asks cried cries called calls shouted shouts yelled yells screamed screams whispered whispers replied
    replies answered answers exclaimed exclaims demanded demands inquired enquired muttered mutters murmured snapped snaps
    added adds repeated repeats continued interrupted protested gasped hissed roared growled wondered thought suggested
    insisted begged pleaded echoed ejaculated remarked retorted ask say`
);

/** German writes an ordinal with a dot: `im 19. Jahrhundert`, `3. Oktober`. */
export const BEFORE_AN_ORDINAL = setOf('im vom zum zur beim der die das den dem des ihr sein ihrem seinem ihren seinen');
export const AFTER_AN_ORDINAL = setOf('januar februar märz april mai juni juli august september oktober november dezember tag mal');
