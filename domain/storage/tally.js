import { Big } from 'big.js';
import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';
import { VOLUME_LIMITS } from './limits.js';

export const MAX_LOADS = 200;

// A load keeps 20 decimals and the sum 15, so three loads of 10 t at 3 t/m³ make exactly 10 m³.
const SUM_DECIMALS = 15;

export const tallySchema = v.object({
    kind: v.picklist(Object.keys(VOLUME_LIMITS)),
    loads: v.array(
        v.object({
            id: v.string(),
            materialId: v.nullable(v.string()),
            m3: v.pipe(v.string(), v.regex(/^\d+(\.\d+)?$/)),
            hazardous: v.boolean(),
        }),
    ),
});

export const EMPTY_TALLY = { kind: 'ordinary', loads: [] };

/** `m3` is a Big. The newest load comes first. */
export const withLoad = (tally, { materialId, m3, hazardous }) => ({
    ...tally,
    loads: [{ id: nanoid(), materialId, m3: m3.toFixed(), hazardous }, ...tally.loads],
});

export const withoutLoad = (tally, id) => ({ ...tally, loads: tally.loads.filter((load) => load.id !== id) });

/** Undoes `withoutLoad`. */
export function withLoadBack(tally, load, index) {
    const { loads } = withoutLoad(tally, load.id);
    return { ...tally, loads: [...loads.slice(0, index), load, ...loads.slice(index)] };
}

const sumOf = (loads) => loads.reduce((sum, load) => sum.plus(load.m3), Big(0)).round(SUM_DECIMALS);

/** Hazardous waste is part of the total. */
export const tallyVolumes = ({ loads }) => ({
    totalM3: sumOf(loads),
    hazardousM3: sumOf(loads.filter((load) => load.hazardous)),
});
