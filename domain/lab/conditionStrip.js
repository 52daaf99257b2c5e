// The sample's conditions can stand in a strip of their own: one line of names over one line of values.
import { lineOf } from './lines.js';
import { findParameter } from './parameters.js';
import { overlap } from './tokens.js';

const isFigure = ({ text }) => /^[<>≤≥]? ?\d[\d.,]*(?: ?%)?$/.test(text);

const fitsUnder = (names, line) => line?.cells.length === names.cells.length && line.cells.filter(isFigure).length > 1;

function isStrip(names, values, after) {
    if (!names || !fitsUnder(names, values) || names.cells.some(isFigure) || fitsUnder(names, after)) return false;
    const parameters = names.cells.map(({ text }) => findParameter(text)).filter(Boolean);
    return (
        parameters.length > 1 &&
        parameters.some(({ kind }) => kind === 'condition') &&
        (names.layout !== 'grid' || names.cells.every((cell, at) => overlap(cell, values.cells[at]) > 0))
    );
}

/** The lines, with each strip as a line for each name and its value. */
export const withStripsTurned = (lines) =>
    lines.flatMap((line, at) => {
        if (isStrip(lines[at - 1], line, lines[at + 1])) return [];
        if (!isStrip(line, lines[at + 1], lines[at + 2])) return line;
        return line.cells.map((name, column) => {
            const text = `${name.text}: ${lines[at + 1].cells[column].text}`;
            return lineOf('text', [{ text, left: 0, right: text.length }]);
        });
    });
