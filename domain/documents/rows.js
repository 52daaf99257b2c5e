import { markup } from './html.js';
import { ROW, TYPES } from './metrics.js';
import { measuredWords, wrapWords } from './wrap.js';

// `wrapWords` measures bold type.
const REGULAR_WIDTH = 0.95;
// A row is cut only where both parts keep this much, about three lines.
export const SHORTEST_PART = 56;

const FRAME = 2 * ROW.padding + ROW.rule;

function linesOf([type, text], width) {
    const { size, bold } = TYPES[type];
    const limit = width / (bold ? size : size * REGULAR_WIDTH);
    return text.split('\n').flatMap((paragraph) => wrapWords(measuredWords(paragraph), limit));
}

/** Texts one under the other, each `[type, text]`, in a column `width` wide. Empty ones are left out. */
export function stack(width, ...given) {
    const texts = given.filter(([, text]) => text);
    return {
        width,
        texts,
        height: texts.reduce((sum, text) => sum + linesOf(text, width).length * TYPES[text[0]].line, 0),
        html: markup`<div style="width: ${width}px">${texts.map(
            ([type, text]) => markup`<div class="text ${type}">${text}</div>`,
        )}</div>`,
    };
}

/** Where the text goes on after these lines of it. */
const offsetAfter = (text, lines) =>
    lines.reduce((offset, { length }) => offset + length + (/[ \n]/.test(text[offset + length] ?? '') ? 1 : 0), 0);

function cutStack({ width, texts }, room) {
    const [before, after] = [[], []];
    for (const [type, text] of texts) {
        const lines = linesOf([type, text], width);
        const count = after.length > 0 ? 0 : Math.min(lines.length, Math.floor(room / TYPES[type].line));
        const offset = offsetAfter(text, lines.slice(0, count));
        room -= count * TYPES[type].line;
        before.push([type, text.slice(0, offset).trimEnd()]);
        if (count < lines.length) after.push([type, text.slice(offset)]);
    }
    return [stack(width, ...before), stack(width, ...after)];
}

/** Stacks side by side, as a piece for `paginate`. `extra` is kept by both parts of a cut row. */
export function row(stacks, { className = '', ...extra } = {}) {
    return {
        ...extra,
        height: Math.max(...stacks.map(({ height }) => height)) + FRAME,
        html: markup`<div class="row ${className}">${stacks.map(({ html }) => html)}</div>`,
        cut(room) {
            const cuts = stacks.map((one) => cutStack(one, room - FRAME));
            return [0, 1].map((side) =>
                row(
                    cuts.map((parts) => parts[side]),
                    { className, ...extra },
                ),
            );
        },
    };
}
