import { calculate, NO_CONDITIONS } from '../../../domain/hazard/calculation.js';
import { groundsKeptOpen } from '../../../domain/hazard/points.js';
import { hpsWith } from '../../../domain/hazard/properties.js';
import { THRESHOLDS } from '../../../domain/hazard/thresholds.js';
import { findParameter, parameterById } from '../../../domain/lab/parameters.js';
import { readValue } from '../../../domain/lab/value.js';

/** Rows from `{ 'name or id': '<0,5' }`. A result may also be `[text, fields]`. */
export const printedRows = (results) =>
    Object.entries(results).map(([name, result]) => {
        const [text, fields] = [result].flat();
        const parameterId = (parameterById(name) ?? findParameter(name))?.id ?? null;
        return { id: name, parameterId, name, unit: 'mg/kg', basis: 'asReceived', ...readValue(text, ','), ...fields };
    });

export const dry = (text) => [text, { basis: 'dry' }];

export const CLEAN_MARKERS = Object.fromEntries(
    [...Object.keys(THRESHOLDS.hydrocarbons.heavyMarkers), 'benzene', 'butadiene-1-3'].map((id) => [id, '<1']),
);

export const calculated = (results, conditions, closures) =>
    calculate(
        printedRows(results),
        { ...NO_CONDITIONS, physicalState: 'solid', dryMatterPercent: 100, ...conditions },
        closures,
    );

/** "HP7 HP14 / HP3 / test": what is triggered, what is open, and the kinds of the open points. */
export function summary(...given) {
    const { results, popExceeded, points } = calculated(...given);
    const triggered = [...hpsWith(results, 'triggered'), ...(popExceeded ? ['POP'] : [])];
    const kinds = points.filter(({ reason }) => !reason).map(({ kind }) => kind);
    return [triggered, groundsKeptOpen(points), kinds].map((list) => list.join(' ') || '-').join(' / ');
}
