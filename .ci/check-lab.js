// Usage: node .ci/check-lab.js REFERENCE_DIR. Scores `read-report` on the reference reports, and fails if a score falls.
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

// The least share of lines read right with no help. Half of the lines in `seen` have no unit, no headings or two
// samples, so the app must ask about them.
const FLOORS = { reports: { pdf: 99, csv: 99, txt: 99 }, seen: { txt: 59 } };
const RECOGNISED_FLOOR = 99;

const reference = resolve(process.argv[2], 'lab');
const { byFormat, judgeFolder } = await import(pathToFileURL(join(reference, 'score.mjs')).href);

for (const [folder, floors] of Object.entries(FLOORS)) {
    const scores = byFormat(judgeFolder(join(reference, folder)));
    for (const [format, floor] of Object.entries(floors)) {
        const { lines, right, silent, recognised } = scores[format];
        const hasFallen = silent > 0 || right < floor || (recognised ?? 100) < RECOGNISED_FLOOR;
        const recognition = recognised === null ? '' : `, ${recognised} % recognised`;
        console.log(
            `Lab ${folder}, ${format}: ${lines} lines, ${right} % right, ${silent} silent${recognition}${hasFallen ? ': FALLEN' : ''}`,
        );
        if (hasFallen) process.exitCode = 1;
    }
}
