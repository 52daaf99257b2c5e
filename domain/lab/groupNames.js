// Sums, carbon ranges and residues are worded too freely for a list of spellings, so they are told by rule.

const HYDROCARBONS =
    /^(?:frazione |total |totale |indice (?:di )?|light |heavy |aliphatic |petroleum |extractable |volatile )*(?:idrocarburi|idrocarburica|hydrocarbons?|t?ph[- ]cwg|tph|thc|eph|vph|gro|dro|olii? minerali|olio minerale|mineral oils?|ali|alifatic[ia]|aliphatics?|arom|aromatic[sia]?|c(?= ?(?:[<>≤≥]|\d+ ?-)))(?![a-z])/;
const NOT_PETROLEUM = /policicl|polycycl|polyarom|clorur|chlorin|alogen|halogen|\bipa\b|\bpahs?\b|pcb/;
const RANGE =
    /c ?(\d{1,2}) ?(?:-|÷|a|to|\/|< ?c ?[<≤]=?) ?[<≤]?e?c? ?(\d{1,2})\b|(\d{1,2}) ?[<≤] ?c ?[<≤]=? ?(\d{1,2})/;
const UP_TO = /(?:c ?(?:<=?|≤|(?:inferiore|minore)(?: o uguale)?(?: a| di)?)|(?:<=?|≤) ?c) ?(\d+)/;
const ABOVE = /(?:c ?(?:>=?|≥|(?:superiore|maggiore)(?: a| di)?)|> ?c) ?(\d+)/;

function fractionBetween(from, to) {
    if (from === 5 && to === 8) return 'c5-c8';
    if (from <= 6 && to >= 35) return 'total';
    if (from <= 6 && to === 12) return 'light';
    if (from === 10 && to >= 40) return 'c10-c40';
    return (from === 12 || from === 13) && to >= 40 ? 'heavy' : 'band';
}

/** `aliphatic` or `aromatic` when a folded name is of that family alone, or null. */
function familyOf(name) {
    const [isAliphatic, isAromatic] = [/\bali/.test(name), /\barom/.test(name)];
    if (isAliphatic === isAromatic) return null;
    return isAliphatic ? 'aliphatic' : 'aromatic';
}

/** What a hydrocarbon line covers, from its folded name: `{ from, to, family }`, in carbon atoms. */
export function carbonRangeOf(name) {
    const [upTo, above, range] = [UP_TO.exec(name), ABOVE.exec(name), RANGE.exec(name)];
    const from = range?.[1] ?? range?.[3] ?? above?.[1] ?? (/pesant|heavy/.test(name) ? 12 : 0);
    const to = range?.[2] ?? range?.[4] ?? upTo?.[1] ?? (/legger|light/.test(name) ? 12 : Infinity);
    return { from: Number(from), to: Number(to), family: familyOf(name) };
}

function hydrocarbonFraction(name) {
    const fraction = wholeFraction(name);
    // One family is only a part of its carbon range, except that C5-C8 is defined as the aliphatics.
    const isPart = familyOf(name) && !(fraction === 'c5-c8' && familyOf(name) === 'aliphatic');
    return fraction && isPart ? 'band' : fraction;
}

function wholeFraction(name) {
    const [upTo, above, range] = [UP_TO.exec(name), ABOVE.exec(name), RANGE.exec(name)];
    if (range && !(upTo && above)) return fractionBetween(Number(range[1] ?? range[3]), Number(range[2] ?? range[4]));
    if (upTo && above) return Number(above[1]) <= Number(upTo[1]) && /\+|total/.test(name) ? 'total' : 'band';
    if (upTo) return upTo[1] === '12' ? 'light' : 'band';
    if (above) return { 10: 'c10-c40', 12: 'heavy' }[above[1]] ?? 'band';
    if (/legger|light|^gro\b/.test(name)) return 'light';
    if (/pesant|heavy/.test(name)) return 'heavy';
    if (/mineral/.test(name)) return 'c10-c40';
    const rest = name.replace(/\(.*?\)|total[ei]?|petroleum|petroliferi|(?:espressi )?come n-esano|[ ,.]/g, '');
    return /^(?:idrocarburi|hydrocarbons?|tph|thc)$/.test(rest) ? 'total' : null;
}

const DIOXIN_LIKE = /diossin[ao][- ]?simil|dioxin[- ]?like|\bdl\b|\bte[qf]\b/;
const RULES = [
    [/^(?:residuo|residue|sostanza secca|solidi totali|dry \w+)\D*10[35](?!\d)/, 'dry-matter'],
    [/^(?:umidita|moisture(?: content)?|perdita (?:di|in) peso) *(?:a|at|@)? *105/, 'moisture'],
    [/^(?:contenuto|tenore|percentuale|grado) (?:di |d'|in )umidita$/, 'moisture'],
    [/^(?:contenuto|tenore|percentuale|frazione) (?:di |in )?(?:sostanza |materia )?secc[oa]$/, 'dry-matter'],
    [/^(?:residuo|residue|ceneri|ash)\D*(?:550|600)(?!\d)/, 'residue-600'],
    [/^ph (?:\(|a |at |in |su|del|final|inizial|eluat|of |-|1:)/, 'ph'],
    [/^(?:punto di infiammabilita|flash ?point)\b/, 'flash-point'],
    [/^(?:frazione|sottovaglio|sopravaglio|passante|trattenuto)\b.*\d ?[mc]m\b/, 'stones'],
    [/^(?:conducibilita|conductivity)\b/, 'conductivity'],
    [
        /^(?:pcdd|diossine\b|dioxins\b|policlorodibenzodiossine|dibenzo-?p?-?diossine|(?!.*(?:ipa|pah|benzo|b.?a.?p))(?:equivalent[ei] di tossicita|tossicita equivalente|toxic(?:ity)? equivalen|(?:(?:i|who)[- ]?)?teq\b))/,
        'pcdd-pcdf',
    ],
    [
        /^(?:i\.?p\.?a\b|(?:speciated total )?(?:(?:epa.?)?16 )?pah'?s?\b|(?:idrocarburi )?(?:policiclici aromatici|aromatici policiclici)|polycyclic aromatic hydrocarbons)/,
        'pah-total',
    ],
];

/** The id of the parameter that a folded name describes, once "sum of" is taken off it, or null. */
export function groupNamed(name) {
    if (/surrog/.test(name)) return null;
    if (HYDROCARBONS.test(name) && !NOT_PETROLEUM.test(name)) {
        const fraction = hydrocarbonFraction(name);
        return fraction && `hydrocarbons-${fraction}`;
    }
    const aroclor = /^(?:pcb\W+(?:(?:espress[oi] )?(?:come|as) )?)?aroch?lor[ -]?(\d{4})\)?$/.exec(name);
    if (aroclor) return `aroclor-${aroclor[1]}`;
    if (/^pcb ?(?:[+/,-]|e|and) ?pct(?: total[ei]?)?$/.test(name)) return 'pcb-pct';
    if (/^(?:dl[- ]|dioxin-like )?(?:pcbs?|policlorobifenili)\b/.test(name)) {
        const congener = /^pcb[- ]*(?:n[.°r]* ?|#)?(\d+)(?: \(|$)/.exec(name);
        if (congener) return `pcb-${congener[1]}`;
        if (DIOXIN_LIKE.test(name)) return /\bnon?\b/.test(name) ? null : 'pcb-dioxin-like';
        return /total|somma|\bsum\b|congener|\(d\.? ?(?:lgs|m)\b/.test(name) && !/pct/.test(name) ? 'pcb' : null;
    }
    return RULES.find(([pattern]) => pattern.test(name))?.[1] ?? null;
}
