// Compares every code, flag and designation with the reference list. Usage: node .ci/check-catalogue.js REFERENCE_DIR
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { ENTRIES, findEntry, findHeading } from '../domain/catalogue/entries.js';

const readRows = (file) =>
    Papa.parse(readFileSync(join(process.argv[2], 'catalogue', file), 'utf8'), { header: true, skipEmptyLines: true })
        .data;

const rows = new Map(
    [...readRows('list-of-waste.csv'), ...readRows('amendment-2025-934.csv')].map((row) => [row.code, row]),
);

for (const [code, row] of rows) {
    const ours = findEntry(code) ?? findHeading(code);
    assert.deepEqual(ours?.description, { it: row.description_it, en: row.description_en }, `Wording of ${code}`);
    if (code.length < 6) continue;
    assert.deepEqual(
        [ours.hazardous, ours.mirror, ours.mirrorPartners.join(' '), !!ours.withdrawn, !!ours.unofficialItalian],
        [
            row.hazardous === 'true',
            row.entry_type.startsWith('M'),
            row.mirror_partners,
            row.change === 'deleted',
            !!row.basis?.includes('it=translated'),
        ],
        `Flags of ${code}`,
    );
}
assert.deepEqual(
    ENTRIES.map(({ code }) => code),
    [...rows.keys()].filter((code) => code.length === 6).sort(),
);
console.log(`Catalogue: ${ENTRIES.length} entries and ${rows.size - ENTRIES.length} headings match the reference.`);
