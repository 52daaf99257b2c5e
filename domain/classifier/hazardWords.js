// The words in which technicians speak of hazard, in Italian and English, as patterns over folded text.

/** A pattern for any item of a list that is split by " | " and may run over several lines. "~" is any word ending. */
export const anyOf = (list) =>
    `(?:${list
        .trim()
        .replace(/\n\s*\| ?| \| /g, '|')
        .replace(/\n\s*/g, '')
        .replace(/~/g, '[a-z]*')})`;

const EDIBLE = anyOf(`vegetal~ | vegetable | aliment~ | cooking | olive | oliva | semi | frittura | cucina | palm~
    | frying | edible | food | sunflower | rapeseed | fish | essential`);
const OIL = anyOf(`oli[oi]? | oils? | oily | oleos~ | idrocarbur~ | hydrocarbons? | tph | gasolio | diesel | benzina
    | petrol | nafta | carburant~ | fuel | kerosene | lubrificant~ | c10 c40 | c12`);

/** Substances that entries of the list are named after: how people write them, and how the designations do. */
export const NAMED_SUBSTANCES = {
    asbestos: {
        written: anyOf(
            'amiant~ | asbest~ | eternit | crisotil~ | chrysotile | amosite | crocidolite | mca | acms? | aib',
        ),
        designated: /asbestos/,
    },
    oil: { written: `${OIL}(?<!${EDIBLE} [a-z]+)(?! (?:d[ia]? )?${EDIBLE} )`, designated: /\boil/ },
    tar: {
        written: anyOf('catram~ | (?:coal )?tar | tarry | ipa | pahs? | pak | benzo[ ,a]*p[iy]rene | creosot~'),
        designated: /\btars?\b/,
    },
    pcb: { written: anyOf('pcbs? | pcts? | policlorobifenil~ | askarel | apirolio | aroclor'), designated: /PCB/ },
    mercury: { written: anyOf('mercurio | mercury | hg'), designated: /mercury/ },
    solvent: {
        written: anyOf('solvent~ | diluent~ | thinners? | btex | vocs? | cov | toluen~ | x[iy]len~ | benzene'),
        designated: /solvent/,
    },
};

export const OTHER_SUBSTANCE = anyOf(`metalli pesanti | heavy metals? | piombo | lead | cromo | cromat[oi]
    | chromium | chromates? | cadmio | cadmium | arsenic~ | nichel | nickel | cianur~ | cyanides? | diossin~
    | dioxins? | fenol[oi] | phenols? | pfas | cca | pesticid~ | fitofarmac~ | biocid~ | isocianat~ | isocyanates?
    | formaldeide | formaldehyde | acid[oi]? | acids | sostanze chimiche | prodotti chimici | chemicals | freon
    | h?cfcs? | citotossic~ | cytotoxic~`);

const NAMED = Object.values(NAMED_SUBSTANCES).map(({ written }) => written);
export const SUBSTANCE = anyOf([...NAMED, OTHER_SUBSTANCE].join('|'));

/** Said of the waste as a whole. */
export const HAZARDOUS = anyOf(
    'pericolos~ | pericol[oi] | hazardous | haz | hazards? | dangerous | hp ?(?:1[0-5]|0?[1-9])',
);
export const POLLUTED = anyOf('contamin~ | inquin~ | pollut~ | impacted');

/** One way of being hazardous: denying it does not clear the waste. */
export const PROPERTY = anyOf(`(?:eco)?tossic~ | (?:eco)?toxic~ | nociv~ | harmful | cancerogen~ | carcinogen~
    | infiammabil~ | flammable | corrosiv~ | irritant~ | infett~ | infect~ | h[234][0-9][0-9][a-z]* | pittogramm~
    | pictograms? | teschio | frasi [hr] | h (?:statements?|phrases?|codes?)`);

export const CLEAN = anyOf(`pulit[oaie] | clean(?! up| out) | bonificat[oaie] | decontaminat[a-z]{1,2}
    | (?:ri)?sciacquat~ | rinsed | untreated | innocu~ | harmless | atossic~`);

export const LIMIT = anyOf(`limit[ei]? | limits | sogli[ae] | thresholds? | csc | colonna [ab] | tabell~ | detection
    | rilevabilita | lod | loq`);
export const UNDER = anyOf(
    'sotto | entro | dentro | nei | inferior~ | rispetta~ | conform~ | below | under | within | less than',
);
export const OVER = anyOf(
    'oltre | sopra | super[aio]~ | fuori | ecced~ | sfor[aio]~ | above | over | exceed~ | breach~',
);

export const TEST = anyOf(`analisi | analitic~ | analizzat~ | tests? | tested | testing | testat[oaie] | analys[ei]s
    | analy[sz]ed | esit[oi] | risultati | results? | refert[oi] | rapporto di prova | rdp | certificato
    | caratterizza~ | characteri[sz]~ | campionament~ | campionat~ | sampled | sampling | survey~ | lab says | wac
    | wm3 | assess~ | classific~ | classified | valuta[tz]~ | verific[ah]~ | controllat~ | checked`);
export const PAPERS = anyOf(`m?sds | sched[ae] (?:di sicurezza|sicurezza|tecnic[ah]e?) | (?:safety )?data ?sheets?
    | etichett~ | labels? | paperwork | documentaz~ | informa~ | info | dati | data | records? | history`);

export const NOT = anyOf(`senza | non(?: piu)? | no(?: longer)? | not | niente | nulla | nessun~ | priv[oaie]
    | esent[ei] | assenza | zero | mai | esclu[ds]~ | without | never | nothing | none | nor | neither | lack~
    | free (?:of|from) | clear of | absence | negativ[oaie](?: for| per)? | rule[sd] out`);
// A denial reaches a hazard some words away only through one of these: "non contiene tracce di amianto", but not
// "non-friable asbestos" or "non riutilizzabili sporchi di olio".
export const BRIDGE = anyOf(`d[aei]ll?[aeo]? | d[aei]?i? | al~ | l[aeo]? | il? | e | ci? | si | sono | ha | hanno
    | stat[oaie] | come | contien~ | conten[eguv]~ | present~ | presenza | tracc~ | segn[oi] | odor~ | risult~
    | rilev~ | trovat~ | riport~ | riscontrat~ | attribu~ | mostra~ | evidenz~ | sostanz~ | component~ | part[ei]
    | caratteristic~ | fibre | residu[oi] | material[ei] | class~ | indica~ | simbol~ | frasi | macchi[ae]
    | sporc~ | trattat~ | rischi~ | venut~ | vist[oi] | contatto | of | any | an? | the | be | been | else | other
    | contain~ | traces? | signs? | smell~ | odours? | stain~ | evidence | visible | visual | considered
    | found | detect~ | show~ | treated | held | hold | ha[dv]e? | in`);
export const ABSENT = anyOf(`assent[ei] | negativ~ | esclus[oaie] | zero | free | absent | none | nil | nad | nd
    | ruled out
    | no[nt] (?:e |sono |stat[oaie] |been )*(?:rilev~|present~|riscontr~|trovat~|detect~|found|identified)`);

export const SOILED = anyOf(`sporc~ | intris~ | imbevut~ | impregnat~ | imbrattat~ | unt[oaie] | macchi~
    | (?:in)?zupp~ | contien~ | conten[eguv]~ | con | presenza | residu~ | tracce | trattat~ | odor~ | puzz~
    | sversament~ | pien[oaie] | caric[oah]~ | avevan?o? | soaked | soiled | stained | coated | covered | saturated
    | contain[sie]?[dn]?g? | with | treated | traces? | smell~ | reek~ | stink~ | held | full | spill~ | ${POLLUTED}`);
export const FOUND = anyOf(`elevat~ | alt[oaie] | high | raised | positiv~ | confermat~ | confirm~ | rilevat~
    | riscontrat~ | accertat~ | trovat~ | detected | found | present[ei]?`);

/** Words that a phrase about hazard is made of, as against those of the waste that it may enclose. */
export const HAZARD_TALK = anyOf(`${TEST} | ${PAPERS} | ${NOT} | ${BRIDGE} | ${ABSENT} | ${LIMIT} | ${UNDER}
    | ${OVER} | ${HAZARDOUS} | ${POLLUTED} | ok | okay | corso | attesa | ancora | yet | await~ | pending | unknown
    | know~ | forse | sospett~ | suspect~ | possib~ | may | might | could`);
