import {
    ABSENT,
    anyOf,
    BRIDGE,
    CLEAN,
    FOUND,
    HAZARDOUS,
    LIMIT,
    NOT,
    OVER,
    PAPERS,
    POLLUTED,
    PROPERTY,
    SOILED,
    SUBSTANCE as ANY_SUBSTANCE,
    TEST,
    UNDER,
} from './hazardWords.js';

/** Finds a pattern's matches in a tokenised line. */
export const wholeWords = (source) => new RegExp(` ${anyOf(source)}(?= )`, 'g');

const SUBSTANCES = wholeWords(ANY_SUBSTANCE);
const SUBSTANCE = '[A-Z]\\w*';

/** Writes each substance as one word in capitals, in place. Spelt out in every phrase, the list is slow to compile. */
export const markSubstances = (line) =>
    line.replace(SUBSTANCES, (found) => ` ${found.slice(1).toUpperCase().replace(/\W/g, '_')}`);

/** Up to `count` words of the same clause. */
const upTo = (count) => `(?:(?!(?:ma|pero|but|solo|only|just) )\\w+ ){0,${count}}?`;
const DENIED = `${NOT} (?:(?:c e|${BRIDGE}) (?:(?!(?:ma|but|solo|only|and|e|ed) )\\w+ ){0,4}?)?`;

const HAZARD = `(?:${SUBSTANCE}|${HAZARDOUS}|${POLLUTED}|${PROPERTY})`;
const HAZARDS = `${HAZARD}(?: (?:(?:e|ed|o|ne|and|or|nor|da|di|with|by|altr[ei]|other|sostanze) ){0,3}${HAZARD}){0,5}`;
const COMMA_LIST = `(?:(?: , ${SUBSTANCE}){1,4} (?:e|o|ne|and|or|nor) ${HAZARDS})?`;

const UNTESTED =
    anyOf(`(?:non|not|mai|never|nobody|nessuno) (?:(?:ancora|yet|been|stat[oaie]|e|l[aeio]?|ha|has|had|abbiamo
        |ho|fatt[oaie]|done|any|an?|the|it) ){0,4}${TEST}(?! ${upTo(2)}${HAZARDOUS})
    | (?:senza|no|nessun~|niente|without|manca~|missing|lost|non (?:abbiamo|ho|c e|trov~)|not (?:have|find|got))
        (?: (?:ancora|l[ae]?|an?|any|the|chemical))* (?:${TEST}|${PAPERS})
    | (?:in attesa|attend~|aspett~|await~|waiting|pending) ${upTo(3)}${TEST}
    | (?:${TEST}|${PAPERS}) (?:: )?${upTo(2)}(?:in corso|in arrivo|da fare|mancant~|pending|awaited|outstanding|missing
        |illeggibil~|unreadable|illegible|to (?:follow|do|come)|not (?:yet|back|available|done|in)
        |non (?:ancora|disponibil~|fatt~|eseguit~|arrivat~|pervenut~))
    | untested | unanaly[sz]ed | unlabell?ed | unsampled | unchecked`);
const UNDECIDED =
    anyOf(`(?:da|devo|dobbiamo) (?:analizz|caratterizz|verific|campion|classific|accert|valut|controll|conferm)are
    | da (?:stabilire|definire|chiarire) | in (?:fase|corso) di ${TEST}
    | (?:to be|needs?|needing) (?:${TEST}|confirm~|determined|checking)
    | (?:non|not|cannot) (?:si |lo |ne |be )?(?:sa|so|sappiamo|sanno|saprei|conosc~|(?:e )?(?:not[oaie]|chiaro)
        |(?:sono |siamo )?sicur~|identificat~|know~|sure|clear|certain|tell|say)
    | (?:nobody|no one) knows | nessuno sa | no idea | chissa | ignor[oi]~ | ignot[oaie] | sconosciut~ | incert~
    | unknown | uncertain | unsure | unclear | unidentified | tbc`);
const PERHAPS = anyOf(`forse | sospett~ | possibil~ | potrebbe~ | puo | potenzial~ | probabil~ | dubbi~ | presunt~
    | eventual~ | se | maybe | may | might | could | possibl~ | suspect~ | potential~ | probabl~ | perhaps | presumed
    | whether | if | is it | are they`);
const LINKING = anyOf(
    `: | e | sono | stat[oaie] | risulta~ | tutt[oaie] | is | are | was | were | came | back | all | as`,
);
// "Fine" or "clear" is a verdict only straight after the test: "caratterizzazione della frazione fine" is none.
const PASSED =
    anyOf(`(?:(?!no[nt] )[\\w:]+ |, (?=tutt|all )){0,3}?(?:ok|okay|a posto|in regola|conform[ei]|negativ~|compliant)
    | (?:${LINKING} ){0,3}(?:regolar~|buon[oaie]|favorevol~|pulit~|superat[oi]|clean|clear|fine|pass|passed|inert)`);
const LEACHING_TEST = anyOf('wac | test di cessione | eluato | leach~ test~');
const OVER_LIMIT = `${OVER} ${upTo(3)}${LIMIT}`;
// "Sotto" and "nei" also say where: "nei campioni oltre i limiti" is over them.
const UNDER_LIMIT = `${UNDER} (?!${upTo(2)}${OVER} )${upTo(3)}${LIMIT}(?: ${upTo(1)}${HAZARDOUS})?`;
const EXCEEDANCE = anyOf(`${OVER_LIMIT} | superament[oi] | sforament[oi] | exceedances?`);
const SITE_LIMIT = anyOf('csc | colonna [ab]');

const NOT_EXCLUDED = anyOf('non (?:si |e |possiamo |puo |essere )*esclu[ds]~ | (?:not|cannot) (?:be )?ruled? out');
const NOT_FREE = anyOf(
    `(?:non|not) (?:e |sono )?(?:${SUBSTANCE} free|(?:esent[ei]|priv[oaie]|free) ${upTo(1)}${SUBSTANCE})`,
);
const TEST_EXCLUDES = `(?:${TEST} ${upTo(2)})?(?:negativ[oaie] (?:for|per|ai?|al~|agli)|esclud~)`;
const BUT_HOLDS = `(?:ma|pero|but) ${upTo(1)}(?:con|with|cont[ie]+n~|contain~|c e|ci sono|there (?:is|are)|has)`;
const GRAVE = '(?:AMIANT|ETERNIT|ASBEST|PCB)\\w*';
const TREATED = anyOf('trattat[oaie] | impregnat~ | treated');
const EXCEPT = anyOf('tranne | eccetto | salvo | a parte | except | apart from');
const MEASURED = `(?<!${UNDER} (?:a )?)[0-9]+ (?:mg|ppm)`;

/**
 * In order of precedence: words that one pattern has claimed are closed to those after it. The kind is what the phrase
 * says: a limit is `exceeded`, the waste is `declared` hazardous or `cleared`, the matter is `open`, a substance or
 * property is `present`, `absent` or `below` its limit, or the waste is merely called `clean`. A substance may
 * also be `excepted` from the verdict that went before.
 */
export const HAZARD_PHRASES = [
    ['open', `${NOT_EXCLUDED}(?: ${upTo(4)}${HAZARDS})?`],
    // "Within the limits, except lead" clears nothing.
    ['excepted', `(?<=(?:${LIMIT}|ok|conform[ei]|clean|fine) (?:, )?)${EXCEPT} ${upTo(2)}${SUBSTANCE}`],
    ['open', `${HAZARDS} (?:(?:si |yes )?(?:o|oppure|or) (?:no|not|meno))(?= ,| $)`],
    ['present', NOT_FREE],
    ['absent', `${TEST_EXCLUDES} ${upTo(3)}${SUBSTANCE}(?: [eo] ${HAZARDS})?`],
    ['cleared', `${NOT} (?:(?:${BRIDGE}|parametr~|valor~|values?) ){0,3}${EXCEEDANCE}(?: ${upTo(2)}${HAZARD})?`],
    ['exceeded', `${NOT} (?:rientra~ |e |sono )?${UNDER_LIMIT}`],
    ['open', `${UNTESTED}(?: (?:for|per) ${upTo(1)}${HAZARDS})?`],
    ['open', `${UNDECIDED}(?: ${upTo(5)}${HAZARDS})? | ${PERHAPS} ${upTo(4)}${HAZARDS}`],
    ['cleared', `${DENIED}(?:${HAZARDOUS}|hp|${POLLUTED}(?! (?:da|with|by) ${SUBSTANCE}))(?: ${upTo(1)}${HAZARDS})?`],
    ['absent', `(?:${DENIED}|ne )${HAZARDS}${COMMA_LIST}`],
    ['cleared', `(?:${HAZARDOUS}|${POLLUTED}) (?:(?:${LINKING}|substances|properties) ){0,3}${ABSENT}`],
    ['absent', `(?!${POLLUTED})${HAZARDS} (?:(?:${LINKING}|${TEST}|marker|content) ){0,3}${ABSENT}`],
    ['below', `(?=${SUBSTANCE})${HAZARDS}${COMMA_LIST} (?:: )?${upTo(3)}${UNDER_LIMIT}`],
    // The one figure that is read: PCB up to 50 mg/kg. All others are for the HP Assessment.
    ['below', `PCBS? (?:: )?${UNDER} (?:ai? |i )?(?:50|[1-4]?[0-9]) ?(?:ppm|mg)`],
    // Leaching tests and the limits for contaminated sites answer other questions, so they only point to a side.
    ['clean', `${LEACHING_TEST} (?:${PASSED}|${UNDER_LIMIT}) | passe[sd] ${upTo(1)}${LEACHING_TEST}`],
    ['present', `${OVER} ${upTo(3)}${SITE_LIMIT}`],
    ['cleared', `(?:${HAZARDS} ${upTo(3)})?${UNDER_LIMIT}`],
    ['exceeded', `${OVER_LIMIT} | exceedances? ${upTo(3)}${LIMIT}`],
    ['present', EXCEEDANCE],
    ['cleared', `${TEST} ${PASSED} | passe[sd] ${upTo(2)}${TEST}`],
    ['cleared', 'incontaminat~ | uncontaminated | unpolluted | nonhazardous'],
    ['absent', `(?:senza|nessun~|without|none) ${upTo(2)}(?:${HAZARDOUS}|${PROPERTY})`],
    ['excepted', `${BUT_HOLDS} ${upTo(3)}${GRAVE}`],
    ['excepted', `${SUBSTANCE} (?:e |is |are )?(?:sopra|oltre|fuori|above|over)(?= ,| $)`],
    ['declared', HAZARDOUS],
    ['present', `${PROPERTY} | ${FOUND} ${upTo(3)}${SUBSTANCE} | ${SUBSTANCE} ${upTo(2)}(?:${FOUND}|${MEASURED})`],
    ['present', `${SOILED} ${upTo(2)}${SUBSTANCE} | ${SUBSTANCE} (?:${SOILED}(?<! con| with)|based|bound) | OILY`],
    [
        'present',
        `${POLLUTED}(?! (?:da|dal~|di|con|with|by) ) | (?:non|not|mai|never|far from|per niente) ${upTo(1)}${CLEAN}`,
    ],
    ['present', 'non (?:e |sono )?(?:ok|a posto|rientra(?:no)?)(?= ,| $)'],
    ['clean', `${CLEAN} | vergin[ei] | virgin | (?:non|mai|ne|not|never|nor) (?:stat[oaie] |been )?${TREATED}`],
].map(([kind, source]) => ({ kind, pattern: wholeWords(source) }));
