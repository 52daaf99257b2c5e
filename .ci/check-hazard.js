// Usage: node .ci/check-hazard.js REFERENCE_DIR. Checks `assess` and the bundled substances against the reference data.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { BUNDLED_SUBSTANCES } from '../domain/hazard/library.js';

const EXAMPLE_COUNT = 72;
const SUBSTANCE_COUNT = 64;

const reference = (name) => readFileSync(join(process.argv[2], 'hazard', name), 'utf8');
const parseLines = (text) =>
    text
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));

function exampleFaults() {
    const input = reference('worked-examples.jsonl');
    const examples = parseLines(input);
    const answers = parseLines(execFileSync('npm', ['run', '-s', 'assess'], { input, encoding: 'utf8' }));
    if (answers.length !== EXAMPLE_COUNT) return [`${answers.length} answers, not ${EXAMPLE_COUNT}`];

    return examples.flatMap(({ id, triggered, notTriggered }, index) => {
        const answer = answers[index];
        const raised = [...answer.triggered, ...answer.testNeeded];
        return [
            ...triggered.filter((hp) => !answer.triggered.includes(hp)).map((hp) => `${id}: ${hp} was missed`),
            ...notTriggered.filter((hp) => raised.includes(hp)).map((hp) => `${id}: ${hp} was wrongly raised`),
        ];
    });
}

const asReferenceRow = ({ id, name, cas, clpIndex, group, classification, mFactorAcute, mFactorChronic, element }) => ({
    id,
    name_en: name.en,
    name_it: name.it,
    cas: cas ?? null,
    index_no: clpIndex ?? null,
    group,
    classification: classification.map((statement) => `${statement.class}:${statement.h}`).join(';'),
    m_acute: mFactorAcute ?? null,
    m_chronic: mFactorChronic ?? null,
    element: element?.symbol.split(' ')[0] ?? null,
    element_to_compound_factor: element?.factor ?? null,
});

function substanceFaults() {
    const { data: rows } = Papa.parse(reference('substances.csv'), { header: true, dynamicTyping: true });
    if (BUNDLED_SUBSTANCES.length !== SUBSTANCE_COUNT) return [`${BUNDLED_SUBSTANCES.length} substances are bundled`];

    return BUNDLED_SUBSTANCES.flatMap((substance, index) =>
        Object.entries(asReferenceRow(substance))
            .filter(([column, value]) => value !== rows[index][column])
            .map(([column, value]) => `${substance.id}: ${column} is ${value}, not ${rows[index][column]}`),
    );
}

const faults = [...exampleFaults(), ...substanceFaults()];
for (const fault of faults) console.error(fault);
console.log(`Hazard: ${EXAMPLE_COUNT} worked examples, ${SUBSTANCE_COUNT} substances, ${faults.length} faults.`);
process.exitCode = faults.length ? 1 : 0;
