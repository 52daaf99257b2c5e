// Prints the documents and a label in WebKitGTK, the nearest thing here to an iPhone's print view.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { labelDocument } from '../domain/labels/document.js';
import { COMPANY, labelFor } from '../tests/support/labels.js';
import { printSamples } from '../tests/support/printSamples.js';

const FOLDER = 'test-results/webkit';
const DOTS_PER_MM = 5;

const run = (command, ...values) => execFileSync(command, values, { timeout: 300_000, maxBuffer: 2 ** 26 });
const pagesOf = (name) => run('pdftotext', '-raw', `${FOLDER}/${name}.pdf`, '-').toString().split('\f').slice(0, -1);

/** The left edge and the width of the label's yellow square, in millimetres. */
function yellowSquare() {
    const picture = run('pdftoppm', '-r', `${DOTS_PER_MM * 25.4}`, `${FOLDER}/label.pdf`);
    const [header, width] = /^P6\s(\d+)\s\d+\s255\s/.exec(picture.toString('latin1', 0, 30));
    let [left, right] = [Infinity, 0];
    for (let at = header.length; at < picture.length; at += 3) {
        if (picture[at] < 240 || picture[at + 1] < 200 || picture[at + 2] > 60) continue;
        const x = ((at - header.length) / 3) % width;
        [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
    }
    return { left: left / DOTS_PER_MM, side: (right - left) / DOTS_PER_MM };
}

const samples = printSamples();
const files = { ...samples, label: labelDocument(labelFor('170605', ['HP7']), COMPANY, 'it') };
rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER, { recursive: true });
Object.entries(files).forEach(([name, { html }]) => writeFileSync(`${FOLDER}/${name}.html`, html));
const sources = Object.keys(files).map((name) => `${FOLDER}/${name}.html`);
// The printer is found by its English name.
run('env', 'LC_ALL=C.UTF-8', 'NO_AT_BRIDGE=1', 'xvfb-run', '-a', '/usr/bin/python3', '.ci/print-webkit.py', ...sources);

for (const [name, { identities }] of Object.entries(samples)) {
    const pages = pagesOf(name);
    assert.equal(pages.length, identities.length, `${name}: the number of pages`);
    pages.forEach((text, index) =>
        assert.ok(text.includes(identities[index]), `${name}: page ${index + 1} is unnamed`),
    );
}
assert.equal(pagesOf('roof').length, 1, 'A usual sheet is one page');
assert.equal(pagesOf('label').length, 1, 'A label is one page');
const { left, side } = yellowSquare();
assert.ok(Math.abs(side - 150) < 0.5 && Math.abs(left - 14) < 0.5, `The square is ${side} mm wide, ${left} mm in`);
console.log(`WebKit: ${sources.length} documents break as laid out, and the label's square is ${side} mm.`);
