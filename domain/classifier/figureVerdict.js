import { reportVerdict } from '../hazard/verdict.js';
import { isByVolume, toMgPerKg } from '../lab/unit.js';

// A note seldom gives the dry matter. A result on dry matter is sure only if it would hold in a wet sludge.
const DRY_MATTER = { most: 100, least: 20 };
// From this concentration, a figure that the rules leave open points to the hazardous side.
const SUSPECT_MG_PER_KG = 10000;
// These stay open on traces, or on any waste.
const TESTED_HPS = ['HP3', 'HP9', 'HP12'];
const ELUATE_WORDS = /eluat|cessione|lisciviaz|leach(?!ate)/i;

const larger = ({ rows }) => rows[0];
const smaller = ({ rows }) => rows[rows.length - 1];

/** A litre of a liquid waste is taken as a kilogram. */
const byMass = (row) =>
    isByVolume(row.unit) ? { ...row, unit: row.unit.replace('/l', '/kg'), basis: 'asReceived' } : row;

/**
 * The hazard rules' word on a note's figures:
 * - `grounds`, the HPs (or POP) on which they make a waste hazardous, and the figures that are `over` a limit;
 * - `doubt`, if the verdict rests on how the `digits` are read, or on the `basis` of a result;
 * - with no grounds, the side to show first: `lean` is `no` if they leave nothing open, `yes` if they do and are high.
 */
export function judgeFigures(figures, text, state) {
    if (figures.length === 0) return { grounds: [], over: [] };
    const asWaste = ELUATE_WORDS.test(text) ? (row) => row : byMass;
    const verdictOn = (rows, dryMatterPercent = DRY_MATTER.most) => {
        const { triggered, open, popExceeded } = reportVerdict({
            rows,
            dryMatterPercent,
            physicalState: state ?? 'solid',
        });
        return { grounds: [...triggered, ...(popExceeded ? ['POP'] : [])], open };
    };
    const isHazardous = (...given) => verdictOn(...given).grounds.length > 0;

    const rows = figures.map(larger).map(asWaste);
    const { grounds, open } = verdictOn(rows);
    if (grounds.length === 0) {
        const isHigh = ({ value, unit, sign }) => sign !== '<' && toMgPerKg(value, unit) >= SUSPECT_MG_PER_KG;
        if (open.every((hp) => TESTED_HPS.includes(hp))) return { grounds, over: [], lean: 'no' };
        return { grounds, over: [], lean: rows.some(isHigh) ? 'yes' : undefined };
    }

    function doubtOf() {
        if (figures.some((own) => own.rows.length > 1) && !isHazardous(figures.map(smaller).map(asWaste)))
            return 'digits';
        const isAssumed = figures.some((own) => larger(own).basis !== 'asReceived');
        return isAssumed && !isHazardous(figures.map(larger), DRY_MATTER.least) ? 'basis' : undefined;
    }
    const alone = figures.length === 1 ? [] : figures.filter((_, at) => isHazardous([rows[at]]));
    return { grounds, over: alone.length > 0 ? alone : figures, doubt: doubtOf() };
}
