/** Mulberry32: the same seed gives the same model on every machine. */
export function seededRandom(seed) {
    let state = seed;
    const next = () => {
        state = (state + 0x6d2b79f5) | 0;
        let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
        mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
        return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
    };
    const below = (limit) => Math.floor(next() * limit);
    const shuffle = (list) => {
        for (let at = list.length - 1; at > 0; at--) {
            const other = below(at + 1);
            [list[at], list[other]] = [list[other], list[at]];
        }
        return list;
    };
    return { next, shuffle, pick: (list) => list[below(list.length)] };
}
