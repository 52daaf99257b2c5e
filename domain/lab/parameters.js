import loadTable from '../../data/lab/load.cjs';
import { foldText } from '../text.js';
import { groupNamed } from './groupNames.js';
import { nameKey } from './nameKey.js';

const MAX_NAME_LENGTH = 160;
const FOOTNOTE = /\(\s*(?:[*#°§^†]+|\d)\s*\)\s*$|[*#§^†¹²³⁴]+\)?|^\s*[-•·]\s+|\(\s*\)|[\s:]+$/g;
const SUM_OF = /^(?:sommatoria|somma|sum|total|totale|[σ∑])(?: (?:di|dei|degli|delle|of)\b)? ?(?=[^a-z]|\b)/;
const WHOLE =
    /,? (?:e (?:i )?(?:suoi |relativi )?(?:composti|sali(?: ed? esteri)?|derivati)|and (?:its )?compounds|total[ei]?|tot\.?)(?= |,|$)/g;
const ASIDE = / ?\(([^()]*)\)$|, ([^,()]+)$| - ([^()]+)$| ((?:espress[oaie] )?(?:come|as) \S+)$| ([a-z]{1,2})$/;
const HARMLESS =
    /^(?:total[ei]?|tot\.?|somma\b.*|sommatoria|sum\b.*|(?:miscela di )?isomeri|all isomers|aqua regia.*|acid extract.*|(?:water )?solub.*|dissolved|disciolto|c\d{1,2}|cas .*|\d+-\d\d-\d|s[ei]m|mocf|ft-?ir|drx|xrd|icp.*|(?:analisi |ricerca |determinazione )?(?:qualitativ|quantitativ)[aeo](?: .*)?|presence of|(?:come |as )?cn-?)$/;
const EXPRESSED_AS = /^(?:espress[oaie] |expressed )?(?:come|as) /;
const POP = /pcb|pcd[df]|aroclor|dios+in|dioxin/;
const FREELY_WORDED = ['sum', 'general', 'condition', 'hydrocarbon'];

let byId;
let byKey;
let byCas;

export const allParameters = () => [...idIndex().values()];

function idIndex() {
    byId ??= new Map(loadTable().map((parameter) => [parameter.id, parameter]));
    return byId;
}

/** `{ id, kind, name: { it, en }, cas, partOf?, covers? }`, or null. */
export const parameterById = (id) => idIndex().get(id) ?? null;

export const spellingsOf = ({ id, kind, name, spellings = [] }) => [
    name.it,
    name.en,
    ...spellings,
    ...(kind === 'element' ? [id] : []),
];

function spelt(name) {
    if (!byKey) {
        byKey = new Map();
        for (const parameter of allParameters()) {
            for (const spelling of spellingsOf(parameter)) byKey.set(nameKey(spelling), parameter);
        }
    }
    return byKey.get(nameKey(name)) ?? null;
}

export function parameterByCas(cas) {
    byCas ??= new Map(allParameters().map((parameter) => [parameter.cas, parameter]));
    return byCas.get(cas.replace(/^0+/, '')) ?? null;
}

/** Whether words after a name leave it the same parameter: "(Pb)" and "(PCE)" do; "(come ZnO)" and "(d8)" do not. */
function keeps(parameter, aside) {
    if (HARMLESS.test(aside)) return true;
    if (FREELY_WORDED.includes(parameter.kind)) return !POP.test(aside) || /^pc[bd]/.test(parameter.id);
    const words = aside.replace(EXPRESSED_AS, '');
    if (parameter.kind === 'element' && words === parameter.id.split(' ')[0].toLowerCase()) return true;
    return named(words) === parameter;
}

/** The compound that an element's result is expressed as: "Zinco (come ZnO)". Total chromium may still hold Cr VI. */
function compoundOf(element, aside) {
    const formula = aside.replace(EXPRESSED_AS, '');
    const isOwn = new RegExp(`^${element.id.toLowerCase()}\\d?s?o\\d?$`).test(formula);
    return element.kind === 'element' && element.id !== 'Cr' && isOwn ? spelt(formula) : null;
}

function named(name) {
    const exact = spelt(name);
    if (exact) return exact;

    const bare = name.replace(SUM_OF, '').trim();
    const group = groupNamed(bare);
    if (group) return parameterById(group);

    const whole = bare.replace(WHOLE, '');
    const plain = whole !== name && named(whole);
    if (plain) return plain;

    const [, symbol, rest] = /^([a-z]{1,2}) (?:- |\()?([^()]+)\)?$/.exec(name) ?? [];
    if (symbol && spelt(symbol)?.kind === 'element' && named(rest)?.id.split(' ')[0] === spelt(symbol).id)
        return named(rest);

    const aside = ASIDE.exec(name);
    if (!aside) return null;
    const main = named(name.slice(0, aside.index));
    const words = aside.slice(1).find((part) => part !== undefined);
    if (!main || (aside[5] && main.kind !== 'element')) return null;
    if (main.id === 'Cr' && named(words)?.id.startsWith('Cr ')) return named(words);
    return keeps(main, words) ? main : compoundOf(main, words);
}

/** The parameter that a laboratory means by this name or CAS number, or null. It never answers with a neighbour. */
export function findParameter(text) {
    if (text.length > MAX_NAME_LENGTH) return null;
    const name = foldText(text.replace(FOOTNOTE, '').replace(FOOTNOTE, ''))
        .replace(/[\u00ad‐-―−]/g, '-')
        .replace(/\s+/g, ' ')
        .replace(/ \[([^\]]+)\]$/, ' ($1)')
        .trim();
    return /^\d+-\d\d-\d$/.test(name) ? parameterByCas(name) : named(name);
}

/** For a list to choose from: the parameter of that name first, then those with a spelling that holds the text. */
export function searchParameters(text) {
    const exact = findParameter(text);
    const wanted = foldText(text.trim());
    const holds = (parameter) => foldText([...spellingsOf(parameter), parameter.cas].join('\n')).includes(wanted);
    return [...(exact ? [exact] : []), ...allParameters().filter((other) => other !== exact && holds(other))];
}
