/** From the number of the failing call to `isRefused`. */
export const FAILURES = {
    'one call fails': (failing) => (call) => call === failing,
    'the app dies': (failing) => (call) => call >= failing,
};

/** Runs `work` while those of `calls` (`[owner, method names]`) whose number `isRefused` fail. Gives their count. */
export async function withRefusals(isRefused, work, calls) {
    let count = 0;
    const originals = calls.flatMap(([owner, names]) => names.map((name) => [owner, name, owner[name]]));
    for (const [owner, name, original] of originals) {
        owner[name] = function (...args) {
            if (isRefused(count++)) throw new Error('No space left on device');
            return original.apply(this, args);
        };
    }
    await Promise.allSettled([work()]);
    originals.forEach(([owner, name, original]) => (owner[name] = original));
    return count;
}
