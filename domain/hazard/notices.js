import { readStatement } from './classification.js';
import { symbolOf } from './library.js';
import { unique } from './range.js';
import { measuredSubstances } from './terms.js';

/** What a reader must know beside the outcomes, the gravest first. None of them holds a verdict back. */
export const NOTICE_KINDS = [
    'pop',
    'popRestricted',
    'chromiumAboveTotal',
    'repeated',
    'sameElement',
    'elementAndCompound',
    'congeners',
    'noLimit',
    'asbestosNotExcluded',
    'chromiumNotMeasured',
    'lightNotMeasured',
    'skinCorrUnlettered',
];

const idsOf = (items) => items.flatMap((item) => item.rowIds ?? item.range?.rowIds ?? []);

const isUnletteredCorrosive = ({ classification }) =>
    classification.some((statement) => statement.h === 'H314' && readStatement(statement).category === '1');

function elementRows(totals) {
    const compounds = measuredSubstances(totals).filter(({ substance }) => substance.element);
    const symbols = compounds.map(({ substance }) => substance.element.symbol);
    const isRepeated = (symbol) => symbols.indexOf(symbol) !== symbols.lastIndexOf(symbol);
    return {
        sameElement: idsOf(compounds.filter(({ substance }) => isRepeated(substance.element.symbol))),
        elementAndCompound: idsOf(totals.ids.filter((id) => symbols.includes(symbolOf(id))).map(totals.whole)),
    };
}

function chromiumRows(totals) {
    const [total, hexavalent] = [totals.own('Cr'), totals.own('Cr VI')];
    return {
        chromiumNotMeasured: total && !hexavalent ? total.rowIds : [],
        chromiumAboveTotal: total && hexavalent?.low.gt(total.high) ? idsOf([hexavalent, total]) : [],
    };
}

/** The notices of a calculation, as `{ kind, rowIds }`. */
export function noticesFor({ totals, pops, hydrocarbons: { volatile, light, heavy, printedTotal }, run }) {
    const over = pops.filter(({ outcome }) => outcome === 'over');
    const asbestos = totals.whole('asbestos');
    const isRepeated = (id) => id !== 'hydrocarbons-band' && totals.linesOf(id).length > 1;
    const concerned = {
        pop: idsOf(over.filter(({ makesHazardous }) => makesHazardous)),
        popRestricted: idsOf(over.filter(({ makesHazardous }) => !makesHazardous)),
        ...elementRows(totals),
        ...chromiumRows(totals),
        repeated: totals.ids.filter(isRepeated).map((id) => totals.linesOf(id)[0].id),
        congeners: totals.own('pcb') ? [] : idsOf(totals.partsOf('pcb')),
        noLimit: totals.lines.filter(({ value, sign }) => value === null && sign === '<').map(({ id }) => id),
        asbestosNotExcluded: asbestos && !asbestos.isFound ? asbestos.rowIds : [],
        lightNotMeasured: heavy && !(volatile || light || printedTotal) ? heavy.rowIds : [],
        skinCorrUnlettered: idsOf(run.lowTerms.filter(({ substance }) => isUnletteredCorrosive(substance))),
    };
    return NOTICE_KINDS.filter((kind) => concerned[kind].length).map((kind) => ({
        kind,
        rowIds: unique(concerned[kind]),
    }));
}
