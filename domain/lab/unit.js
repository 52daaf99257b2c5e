import { foldText } from '../text.js';

// Powers of ten from each unit by mass to mg/kg.
const MASS_UNITS = { 'mg/kg': 0, '%': 4, 'g/kg': 3, 'µg/kg': -3, 'ng/kg': -6 };
const SAME_AS = {
    ppm: 'mg/kg',
    'µg/g': 'mg/kg',
    'g/t': 'mg/kg',
    ppb: 'µg/kg',
    'ng/g': 'µg/kg',
    'pg/g': 'ng/kg',
    'mg/g': 'g/kg',
    '‰': 'g/kg',
    'g/100g': '%',
};

// Pieces of a pattern for folded text, shared with the reader of lines.
const TEQ = String.raw`(?: ?\(?(?:who-?|i-?)?teq?\)?)?`;
const DRY = String.raw`s\. ?s\.?|ss|s\.t\.|s(?:ost)?\. ?sec[ca]*\.?|s\/s|d\.?w\.?|d\.?m\.?(?![ .]*(?:n\.|\d+\/|\d+[.-]\d+[.-]|\d+ [a-z]{5}))|m\.s\.?|ms|p\.s\.?|(?:sostanza|materia|massa|base) secca|sost secca|materiali secchi|materiale secco|(?:peso |residuo )?secco|(?:campione )?(?:essic+at|anidr)o|(?:air[- ])?dr(?:y|ied)(?: (?:weight|matter|mass|basis|solids|wt\.?))?`;
const WET = String.raw`t\. ?q\.?|tq|tal[ e]*quale|s\.u\.?|sostanza umida|(?:peso )?umido|a\.r\.?|ar|w\.w\.?|ww|as[- ]received|(?:wet|fresh)(?: (?:weight|basis))?`;
export const BASIS = String.raw`\(?(?:(?:su|sul|sulla|di|on|of) )?(?:${DRY}|${WET})(?![a-z])[)\]]?`;
// These mean dry matter only straight after a unit.
const DRY_AFTER_UNIT = String.raw`\(?(?:t\.?s\.?|(?:su )?r\.?s\.?|st|sec\.?|d\.?[bs]\.?|dwt|rif(?:\.|erit[oi]) (?:al|alla|a) (?:${DRY}))(?![a-z0-9])\)?`;
export const UNIT_BASIS = `(?:${BASIS}|${DRY_AFTER_UNIT})`;
export const UNIT = String.raw`(?:(?:[mµμunp]|mc)?g${TEQ}(?: ?[a-z]{1,3}\d? ?(?=\/))?(?: ?\/ ?(?:kg|100 ?g|g|l|t|dm3)|[ ·*]?(?:kg|l) ?(?:-1|⁻¹))${TEQ}|pp[mb]|(?:wt ?)?%(?: ?\(?(?:p\/p|m\/m|w\/w|in peso|peso|massa|wt)\)?)?|‰)`;
export const OTHER_UNIT = String.raw`(?:unita(?: di)? ph|u\.? ?ph|ph[ _]units?|[µμum]s ?\/ ?c?m|° ?c|ml\/l|kg\/(?:l|dm[3³])|k?g\/(?:cm|m|ml)[3³]?|mg\/n?m[3³c]|[km]j\/kg|kcal\/kg|m?(?:mol|eq)(?: ?h\+)?\/(?:kg|l)|ntu|cst|mm[2²]\/s|ff\/l|ufc\/\w+|mv|% ?v\/v)`;

let patterns;

function compiled() {
    patterns ??= {
        unit: new RegExp(`^[([]?(${UNIT})[)\\]]?,? ?(${UNIT_BASIS})?[)\\]]?$`),
        other: new RegExp(`^[([]?${OTHER_UNIT}[)\\]]?$`),
        dry: new RegExp(`(?:^|[^a-z./-])(?:${DRY})(?![a-z])|kg ?${DRY_AFTER_UNIT}`),
        wet: new RegExp(`(?:^|[^a-z./-])(?:${WET})(?![a-z])`),
    };
    return patterns;
}

/** The bases that a folded text names: none, one, or both of `dry` and `asReceived`. */
export const basesIn = (folded) => [
    ...(compiled().dry.test(folded) ? ['dry'] : []),
    ...(compiled().wet.test(folded) ? ['asReceived'] : []),
];

function canonicalUnit(printed) {
    if (printed.includes('%')) return '%';
    const ratio = /^([mµμunp]|mc)?g.*?(kg|100 ?g|g|l|t|dm3)(?: ?-1|⁻¹)?$/.exec(
        printed.replace(/ ?\(?(?:who-?|i-?)?teq?\)?/g, ''),
    );
    if (!ratio) return SAME_AS[printed];
    const prefix = (ratio[1] ?? '').replace(/^(?:[μu]|mc)$/, 'µ');
    const unit = `${prefix}g/${ratio[2].replace(' ', '').replace('dm3', 'l')}`;
    return SAME_AS[unit] ?? unit;
}

/**
 * Reads a unit as printed: "mg/Kg s.s.", "ppm", "% p/p", "ng TEQ/kg". Returns `{ unit, basis }` with a `basis` of
 * `dry`, `asReceived` or null, or null for what is no unit. A unit that is no concentration ("°C") stays as printed.
 */
export function readUnit(input) {
    const printed = input.replace(/\s+/g, ' ').trim();
    const text = foldText(printed);
    const match = compiled().unit.exec(text);
    if (match) return { unit: canonicalUnit(match[1]), basis: match[2] ? (basesIn(match[2])[0] ?? 'dry') : null };
    return compiled().other.test(text) ? { unit: printed, basis: null } : null;
}

export const isByMass = (unit) => Object.keys(MASS_UNITS).includes(unit);

export const isByVolume = (unit) => /^[mµnp]?g\/l$/.test(unit ?? '');

/** Null for a unit that is not by mass. The decimal point is moved, not multiplied, so 0,57 % is exactly 5700. */
export function toMgPerKg(value, unit) {
    if (!isByMass(unit)) return null;
    const [digits, exponent] = value.toExponential().split('e');
    return Number(`${digits}e${Number(exponent) + MASS_UNITS[unit]}`);
}
