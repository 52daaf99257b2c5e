// The words that head a table's columns, and what each column then holds.
import { scanner } from './scanner.js';
import { BASIS, UNIT } from './unit.js';
import { LIMIT_NAME } from './value.js';

const { raw } = String;
const ROLES = {
    loq: raw`(?:limit[ei]|lim\.?|soglia) (?:di |of )?(?:quant|ril|riv|detect|report)[a-z]*\.?|limit of (?:quant|detect|report)[a-z]*|(?:method )?(?:detection|reporting|quantification) limit|(?:(?:valore|conc\.|concentrazione) )?minim[oa] (?:rilev|quantific)abile|quantificazione|rilevabilita|sensibilita|q\.?l\.?|limite di determinazione|${LIMIT_NAME}`,
    limit: raw`(?:(?:valor[ei]|val\.|conc\.|concentrazion[ei]) (?:di )?)?(?:limit[eis]?|lim\.?|soglia|guida|max\.?|massim[oa]|ammissibil[ei]|ammess[oaie]|consentit[oaie]|attes[oaie]|tabellar[ei]|accettabilita|specific(?:a|he|ation)|requisit[oi]|screening|action|trigger)(?: values?| levels?)?(?: (?:col(?:onna|\.)? ?[ab]|tab(?:ella|\.)? ?\d\w*|\d|[ab])(?![a-z0-9]))?|valor[ei] (?:di (?:riferimento|legge|parametro|fondo|confronto|intervento)|normativ[oi])|(?:reference|target) values?|v\.?l\.?e\.?|v\.r\.?|col(?:onna|\.)? ?[ab]|tab(?:ella|le|\.)? ?\d\w*|csc|riferimenti|c\.l\.|v\.?l\.?|c\.?m\.?a\.?|thresholds?|criteri[ao]|guideline|(?:non[- ])?(?:pericolosi|hazardous)|inert[ie]?|snrhw|cut[- ]?off|rif(?:erimento|\.)? (?:normativo|di legge|legislativo)|rif\.(?! ?(?:metod|camp|client|intern))`,
    uncertainty: raw`(?:incertezz[ae]|incert\.?|inc\.?)(?: estesa)?(?: di misura)?|uncertainty|u(?![a-z.]| ?(?:di )?m)(?: ?\(k ?= ?2\))?|±|\+\/-|i\.m\.|im|mu|errore|(?<!reg\. |\()ue|intervallo (?:di confidenza|fiduciario)`,
    recovery: raw`(?:% ?)?(?:recuper[oi]|rec\.?|recovery)|r(?![a-z.])`,
    unit: raw`unita['’]?(?!['’]? op)(?: di)?(?: misura| mis\.?)?|un\.? ?mis\.?|u\.? ?(?:d\.?|di)? ?m(?:is(?:ura)?)?\.?|(?:result )?units?(?: of measure(?:ment)?)?|uom|u\/m|espresso in(?! ?[a-zµ]{1,2}\/)`,
    method: raw`(?:rif(?:erimento|\.)? )?metod[oi](?: di (?:prova|analisi|riferimento))?|metodic(?:a|he)|(?:test |analytical )?methods?|norma(?: di riferimento)?|tecnica|sop|procedura`,
    text: raw`(?:cod(?:ice|\.)?|id) (?:prova|parametro|analisi|analita)|(?:test|analyte|parameter) (?:code|id)|(?:n[.°r]* ?|numero )?cas(?: n[or.°]*| number)?|classificazione|classification|(?:indicazion[ei]|class[ei]|codic[ei]|caratteristic[ah]e?) di pericolo|(?:frasi|codic[ei]) (?:hp?|di rischio)|cod\.? (?:di )?pericolo|acc\.|lab\.|(?:riferito|espresso) (?:a|su)(?![a-z ]*(?:secc|quale))|accredit[a-z]*|accred\.?|not[ae]s?|giudizio|conformita|sede|base|basis|matrice|(?:data|date|inizio)(?:[ /-]+(?:di |of )?(?:inizio|fine|analisi|prova|analysed|analysis))*|fine(?: analisi| prova)?`,
    result: raw`risultat[oi]|valor[ei](?:_txt)?|concentrazion[ei]|conc\.?|results?|values?|concentration|quantita['’]?|tenore|dat[oi] analitic[oi]|riscontro|misura(?:to)?|amount|ris\.`,
    outcome: raw`esit[oi]|dato`,
    // These end a heading ("Valore rilevato") or are one.
    found: raw`riscontrat[oaie]|rilevat[oaie]|trovat[oaie]|ottenut[oi]|contenuto|found|measured`,
    sample: raw`(?:campione|sample|camp\.)(?: (?:n[.°]* ?)?[a-z]{0,3}-?\d[\w/-]*| [a-z](?![a-z.]))?`,
    name: raw`parametr[oi]|prov[ae]|analit[ai]|determinazion[ei]|desc(?:r|riz|rizione)?|sostanz[ae](?! secca)|compost[oi]|elemento|denominazione|esam[ei]|caratteristica(?: misurata)?|misurando|indagine|voce|ricerca|specie chimica|inquinant[ei]|contaminant[ei]|grandezza|tipo di (?:analisi|prova)|analisi|parameters?|determinands?|analytes?|tests?|compounds?|chemicals?|substances?|description|component[ei]?`,
    measure: raw`(?:${UNIT})(?:\)?,? ?${BASIS})?|${BASIS}|eluat[oi](?: (?:${UNIT}))?`,
    filler: raw`di|del|della|e|ed|in|of|and|the|su|sul|per|analitic[oaih]e?|analytical|estesa|num(?:eric[oi])?|finale?|dat[oi]|espresso|riferito|riferimento|rif\.|normativ[oi]|legge|ricercat[oi]|determinat[oi]|eseguit[aei]|effettuat[aei]|misurata|status|standard|expanded|name|nome|discarica|rifiuti|waste|landfill|reg\.|[cu]e|clp|d\.? ?lgs\.?|d\.?m\.?|all\.?|\d+\/[\d/]+`,
};
const piecesOf = scanner({
    ...Object.fromEntries(Object.entries(ROLES).map(([role, source]) => [role, `(?:${source})(?![a-z0-9])`])),
    other: '[a-z0-9][a-z0-9.°]*',
});

/** The phrases of a folded text, as `{ role, text, start, end }`. A word that heads no known column is `other`. */
export const phrasesIn = (folded) => piecesOf(folded).map(({ kind, ...piece }) => ({ role: kind, ...piece }));

export const NUMERIC_ROLES = ['result', 'loq', 'limit', 'uncertainty', 'recovery', 'other'];
