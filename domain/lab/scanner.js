/**
 * Makes a function that cuts a text into `{ kind, text, start, end }`, taking at each place the first of `kinds` whose
 * pattern fits. Joined into one, the patterns take several times as long to compile. A rare kind can have a
 * short pattern in `needs`, and is then not compiled until a text holds that.
 */
export function scanner(kinds, needs = {}) {
    let all;
    return (text) => {
        all ??= Object.entries(kinds).map(([kind, source]) => ({ kind, pattern: new RegExp(source, 'y') }));
        const patterns = all.filter(({ kind }) => needs[kind]?.test(text) ?? true);
        const pieces = [];
        for (let start = 0; start < text.length; start++) {
            if (text[start] === ' ' || text[start] === '\t') continue;
            for (let at = 0; at < patterns.length; at++) {
                const { kind, pattern } = patterns[at];
                pattern.lastIndex = start;
                if (!pattern.test(text)) continue;
                const end = pattern.lastIndex;
                pieces.push({ kind, text: text.slice(start, end), start, end });
                start = end - 1;
                break;
            }
        }
        return pieces;
    };
}
