import { markup } from './html.js';
import { COLUMN_GAP, HEIGHTS, PAGE } from './metrics.js';
import { row, stack } from './rows.js';

const COLUMNS = 3;
const SHORT_VALUE = 64;

/** The width of a column that takes this share of a row. */
export const widthOf = (share) => Math.floor((PAGE.width + COLUMN_GAP) * share) - COLUMN_GAP;

export const wideRow = (texts, extra) => row([stack(PAGE.width, ...texts)], extra);

/** How many columns an answer takes. */
const spanOf = ({ value, wide }) => (wide || value.length > SHORT_VALUE || value.includes('\n') ? COLUMNS : 1);

/** Short answers share a row, whose last one takes what is left of it. */
function fieldRows({ cells }) {
    const rows = [];
    let used = COLUMNS;
    for (const cell of cells) {
        if (used + spanOf(cell) > COLUMNS) {
            rows.push([]);
            used = 0;
        }
        rows[rows.length - 1].push(cell);
        used += spanOf(cell);
    }
    return rows.map((shared) =>
        row(
            shared.map(({ label, value, missing }, index) => {
                const span = index === shared.length - 1 ? COLUMNS - index : 1;
                return stack(widthOf(span / COLUMNS), ['label', label], [missing ? 'missing' : 'value', value]);
            }),
        ),
    );
}

function hazardRows({ boxes, declared, none }) {
    const box = ({ code, ticked }) => markup`<span class="${ticked && 'ticked'}">${code}</span>`;
    const names = declared.map(({ code, name }) => `${code} ${name}`).join(' · ');
    return [
        { html: markup`<div class="boxes">${boxes.map(box)}</div>`, height: HEIGHTS.boxes, keepWithNext: true },
        wideRow([
            ['strong', names],
            ['value', none],
        ]),
    ];
}

/** A cell is a text, or `[text, note]`. */
function tableRows({ columns, rows }) {
    const widths = columns.map(({ width }) => widthOf(width / 100));
    const titles = columns.map(({ title }, index) => stack(widths[index], ['label', title]));
    const tableHead = row(titles, { className: 'head', keepWithNext: true });
    const bodyRow = ({ cells, strong }) => {
        const stacks = cells.map((cell, index) => {
            const [text, note] = [cell].flat();
            const type = strong && index < cells.length - 1 ? 'alert' : 'remark';
            return stack(widths[index], [type, text], ['fine', note]);
        });
        return row(stacks, { tableHead });
    };
    return [tableHead, ...rows.map(bodyRow)];
}

const BLOCKS = {
    fields: fieldRows,
    text: ({ paragraphs, strong }) => paragraphs.map((text) => wideRow([[strong ? 'strong' : 'remark', text]])),
    hazards: hazardRows,
    table: tableRows,
};

/** A block of a document's section, as pieces for `paginate`. Every type that a release has frozen must stay here. */
export const piecesOf = (block) => BLOCKS[block.type](block);
