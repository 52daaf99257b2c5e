// How technicians speak of hazard in Italian and English, as patterns over folded words. "~" is any word ending.

const anyOf = (list) =>
    `(?:${list
        .trim()
        .replace(/\s*\|\s*/g, '|')
        .replace(/~/g, '[a-z]*')})`;
const upTo = (count) => `(?:[a-z0-9]+ ){0,${count}}?`;

const EDIBLE = anyOf(`vegetal~ | vegetable | aliment~ | cooking | olive | oliva | semi | frittura | cucina | palm~
    | frying | edible | food | sunflower | rapeseed | fish | essential`);

/** Substances that entries of the list are named after: how people write them, and how the designations do. */
export const NAMED_SUBSTANCES = {
    asbestos: {
        written: anyOf(`amiant~ | asbest~ | eternit | crisotil~ | chrysotile | amosite | crocidolite | tremolite | mca
            | acms? | aib`),
        designated: /asbestos/,
    },
    oil: {
        written: `(?<!${EDIBLE} )${anyOf(`oli[oi]? | oils? | oily | oleos~ | idrocarbur~ | hydrocarbons? | tph | gasolio
            | diesel | benzina | petrol | nafta | carburant~ | fuel | kerosene | lubrificant~ | morchi[ae]
            | c10 c40 | c12`)}(?! (?:d[ia]? )?${EDIBLE} )`,
        designated: /\boil/,
    },
    tar: {
        written: anyOf('catram~ | (?:coal )?tar | tarry | ipa | pahs? | benzo ?(?:, )?a? ?(?:, )?p[iy]rene | creosot~'),
        designated: /\btars?\b/,
    },
    pcb: { written: anyOf('pcbs? | pct | policlorobifenil~ | askarel | apirolio | aroclor'), designated: /PCB/ },
    mercury: { written: anyOf('mercurio | mercury | hg'), designated: /mercury/ },
    solvent: {
        written: anyOf('solvent~ | diluent~ | thinners? | btex | vocs? | cov | toluen~ | [x]ilen~ | xylene | benzene'),
        designated: /solvent/,
    },
    refrigerant: { written: anyOf('h?c?fcs? | freon'), designated: /chlorofluorocarbons/ },
};

const SUBSTANCE = anyOf(`${Object.values(NAMED_SUBSTANCES)
    .map(({ written }) => written)
    .join('|')}
    | metalli pesanti | heavy metals? | piombo | lead | cromo | cromat[oi] | chromium | chromates? | cadmio | cadmium
    | arsenic~ | nichel | nickel | cianur~ | cyanides? | diossin~ | dioxins? | fenol[oi] | phenols? | pfas | cca
    | pesticid~ | fitofarmac~ | biocid~ | isocianat~ | isocyanates? | formaldeide | formaldehyde | acid[oi]? | acids
    | sostanze chimiche | prodotti chimici | chemicals`);

const HAZARDOUS =
    anyOf(`pericolos~ | pericol[oi] | hazardous | haz | hazards? | dangerous | (?:eco)?tossic~ | (?:eco)?toxic
    | nociv~ | harmful | cancerogen~ | carcinogen~ | infiammabil~ | flammable | corrosiv~ | irritant~ | infettiv~
    | infectious | hp ?[0-9]{1,2} | hp | h[234][0-9][0-9][a-z]* | pittogramm~ | pictograms? | teschio`);
const POLLUTED = anyOf('contamin~ | inquin~ | pollut~ | impacted');

const LIMIT = anyOf(`limit[ei]? | limits | sogli[ae] | thresholds? | csc | colonna [ab] | criteri~ | norma | tabell~
    | detection | rilevabilita | lod | loq`);
const UNDER = anyOf(
    'sotto | entro | nei | inferior~ | rispett[a]~ | conform~ | below | under | within | less than | meets?',
);
const OVER = anyOf('oltre | sopra | super[aio]~ | fuori | ecced~ | sfor~ | above | over | exceed~ | breach~');
const TEST =
    anyOf(`analisi | analitic~ | analizzat~ | test | tests | tested | testing | testat~ | analys[ei]s | analy[sz]ed
    | esit[oi] | risultat[oi] | results? | referto | rapporto di prova | rdp | certificato | caratterizza~
    | characteris~ | campion~ | sampl~ | survey~ | lab | laboratorio | wac | wm3 | assess~ | classific~ | classified`);
const PAPERS =
    anyOf(`m?sds | sched[ae](?: di sicurezza| tecnic[ah]e?)? | (?:safety )?data ?sheets? | etichett~ | labels?
    | paperwork | documenta~ | informa~ | info | dati | data | records? | history | idea`);
const NOT =
    anyOf(`senza | non | no | not | niente | nulla | nessun~ | priv[oaie] | esent[ei] | assenza | zero | mai | ne
    | esclu[ds]~ | without | never | nothing | none | nor | neither | free (?:of|from) | clear of | absence
    | negativ[oaie] (?:for|per|all?|a[gi]~) | rule[sd] out`);
// Words that a denial reaches across: "non contiene tracce di amianto".
const BRIDGE =
    anyOf(`d[aei]~ | d | a | al~ | l[aeo]? | i | il | gli | e | c | ci | sono | ha | hanno | stat[oaie] | con | come
    | contien~ | conten~ | present~ | presenza | tracc~ | segn[oi] | odor~ | risult~ | rilev~ | trovat~ | riscontrat~
    | sostanz~ | component~ | part[ei] | caratteristic~ | fibre | residu~ | material~ | rifiut~ | alcun~ | altr[oaie]
    | classifi~ | visibil~ | evidenz~ | simbol~ | frasi | indicazion~ | macchi[ae] | sporc~ | trattat~ | usat~ | uso
    | of | any | the | as | to | be | been | with | by | in | else | other | contain~ | trace~ | signs? | smell~ | odours?
    | evidence | visible | visual | olfactory | classed | considered | found | detect~ | show~ | treated | used | held`);
const ABSENT = anyOf(`assent[ei] | negativ~ | esclus[oaie] | free | absent | none | nil | nad | nd | ruled out
    | no[nt] (?:e |sono |stat[oaie] |been )*(?:rilev~|present~|riscontr~|trovat~|detect~|found|identified)`);
const HAZARD = `(?:${SUBSTANCE}|${HAZARDOUS}|${POLLUTED})`;
const HAZARDS = `${HAZARD}(?: (?:(?:e|ed|o|ne|and|or|nor|da|di|with|by|altr[ei]|other|sostanze) ){0,3}${HAZARD}){0,5}`;
const COMMA_LIST = `(?:(?: , ${SUBSTANCE}){1,4} (?:e|o|ne|and|or|nor) ${HAZARDS})?`;
const SOILED =
    anyOf(`sporc~ | intris~ | imbevut~ | impregnat~ | imbrattat~ | unt[oaie] | macchiat~ | inzuppat~ | contenent~
    | contien~ | contengono | conten[ue][tv]~ | con | presenza | residu~ | tracce | trattat~ | odor~ | puzz~ | sversament~
    | soaked | soiled | stained | coated | covered | saturated | contain~ | with | treated | traces? | smell~ | reek~
    | stink~ | held | spill~ | ${POLLUTED}`);
const MUCH = anyOf(`elevat~ | alt[oaie] | high | raised | positiv~ | confermat~ | confirm~ | rilevat~ | riscontrat~
    | accertat~ | detected | found | present[ei]?`);

const phrase = (source) => new RegExp(` ${source}(?= )`, 'g');

/**
 * In order of precedence: words that one pattern has claimed are closed to those after it.
 * `kind` is what the phrase says: the matter is `open`, the waste is `cleared` or `condemned` as a whole,
 * one substance is `absent` or `present`, or the waste is merely called `clean`.
 */
export const HAZARD_PHRASES = [
    [
        'absent',
        `${TEST} ${upTo(2)}(?:negativ[oaie] (?:for|per|all?|a[gi]~)|esclu[ds]~) (?:l |la |presenza |di )*${HAZARDS}`,
    ],
    ['cleared', `${NOT} (?:${BRIDGE} ){0,3}(?:superament~|sforament~|exceedances?|${OVER} ${upTo(3)}${LIMIT})`],
    ['condemned', `${NOT} (?:rientra~ |e |sono )?${UNDER} ${upTo(3)}${LIMIT}`],
    [
        'open',
        anyOf(`(?:non|not|mai|never|nobody|nessuno) (?:(?:ancora|yet|been|stat[oaie]|e|l|l[aeio]|ha|has|had|abbiamo|ho
                |fatt[oaie]|done|any|an?|the|it) ){0,4}${TEST}(?! ${upTo(2)}${HAZARDOUS})
            | (?:senza|no|nessun~|niente|without|manca~|missing|lost|non (?:abbiamo|ho|c e|trov~)|not (?:have|find|got))
                (?:ancora |l |l[ae] |an? |any |the |chemical )*(?:${TEST}|${PAPERS})
            | (?:in attesa|attend~|aspett~|awaiting|await|waiting|pending) ${upTo(3)}${TEST}
            | (?:${TEST}|${PAPERS}) ${upTo(2)}(?:in corso|in arrivo|da fare|mancant~|pending|awaited|outstanding|missing
                |illeggibil~|unreadable|illegible|to follow|non (?:ancora|disponibil~|fatt~|eseguit~|arrivat~|pervenut~)
                |not (?:yet|back|available|done|in))
            | (?:da|to be|yet to be|needs?|ancora da) (?:analizzare|caratterizzare|verificare|campionare|classificare
                |accertare|tested|testing|analy[sz]ed|sampled|sampling|confirmed|assessed|classified|characterised)
            | (?:non (?:si |lo |ne )?(?:sa|so|sappiamo|sanno|conosc~|e (?:not[oa]|chiaro)|sono sicur~|siamo sicur~)
                |not (?:know~|sure|clear|certain)|unsure|unclear|(?:nobody|no one) knows|nessuno sa|chissa)
                (?: ${upTo(6)}${HAZARDS})?
            | (?:forse|sospett~|possibil~|potrebbe~|potenzial~|probabil~|dubbi~|presunt~|eventual~|maybe|may|might|could
                |possibl~|suspect~|potential~|probabl~|perhaps|presumed) ${upTo(3)}${HAZARDS}
            | ignot[oaie] | sconosciut~ | incert~ | non not[oaie] | unknown | uncertain | untested | unanaly[sz]ed
            | unlabell?ed | unidentified | non identificat~ | tbc`),
    ],
    [
        'cleared',
        `${NOT} (?:${BRIDGE} ){0,4}(?:${HAZARDOUS}|${POLLUTED})(?: ${HAZARDOUS})?(?! (?:da|with|by) ${SUBSTANCE})`,
    ],
    ['absent', `${NOT} (?:${BRIDGE} ){0,4}${HAZARDS}${COMMA_LIST}`],
    [
        'absent',
        `${HAZARDS} (?:(?:test|testing|analisi|survey|marker|content|is|was|were|e|sono|came|back|risulta~) ){0,3}${ABSENT}`,
    ],
    ['cleared', `(?:${HAZARDS} ${upTo(3)})?${UNDER} ${upTo(3)}${LIMIT}`],
    ['condemned', `(?:${OVER} ${upTo(3)}${LIMIT}|superament[oi]|exceedances?)`],
    [
        'cleared',
        anyOf(`${TEST} (?:(?!no[nt] )[a-z0-9]+ ){0,3}?(?:ok|okay|a posto|in regola|regolar~|conform[ei]|negativ~|buon[oaie]
                |favorevol~|pulit~|superat[oi]|clean|clear|fine|pass|passed|inert|compliant)
            | passe[sd] ${upTo(2)}${TEST} | incontaminat~ | uncontaminated | unpolluted | nonhazardous | atossic~`),
    ],
    ['condemned', `${HAZARDOUS}`],
    ['present', `(?:${MUCH} ${upTo(3)}${SUBSTANCE}|${SUBSTANCE} ${upTo(2)}(?:${MUCH}|[0-9]+ (?:mg|ppm)))`],
    ['present', `(?:${SOILED} ${upTo(2)}${SUBSTANCE}|${SUBSTANCE} (?:${SOILED}(?<! con| with)|based|bound)|oily)`],
    ['present', `${POLLUTED}(?! (?:da|dal~|di|con|with|by) )`],
    [
        'clean',
        anyOf('pulit[oaie] | clean | bonificat[oaie] | decontaminat~ | vergin[ei] | virgin | untreated | non trattat~'),
    ],
].map(([kind, source]) => ({ kind, pattern: phrase(source.replace(/\s*\n\s*/g, ' ').replace(/~/g, '[a-z]*')) }));

export const isHazardWord = (() => {
    const pattern = new RegExp(`^${SUBSTANCE}$`);
    return (word) => pattern.test(word);
})();
