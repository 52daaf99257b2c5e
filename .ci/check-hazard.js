// Usage: node .ci/check-hazard.js REFERENCE_DIR. Checks `assess` and the hazard tables against the reference data.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import pops from '../data/hazard/pops.json' with { type: 'json' };
import { BUNDLED_SUBSTANCES, ELEMENTS, substanceById } from '../domain/hazard/library.js';
import { calculate, NO_CONDITIONS } from '../domain/hazard/calculation.js';

const EXAMPLE_COUNT = 72;

const reference = (name) => readFileSync(join(process.argv[2], name), 'utf8');
const table = (name) => Papa.parse(reference(name), { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
const parseLines = (text) =>
    text
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));

function exampleFaults() {
    const input = reference('hazard/worked-examples.jsonl');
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

const differences = (id, ours, theirs) =>
    Object.entries(ours)
        .filter(([column, value]) => value !== theirs[column])
        .map(([column, value]) => `${id}: ${column} is ${value}, not ${theirs[column]}`);

const classesText = (statements) =>
    statements.map((statement) => `${statement.class}:${statement.h}`).join(';') || null;

function substanceFaults() {
    const rows = [...table('hazard/substances.csv'), ...table('chemistry/substances-more.csv')];
    if (BUNDLED_SUBSTANCES.length !== rows.length)
        return [`${BUNDLED_SUBSTANCES.length} substances, not ${rows.length}`];

    return rows.flatMap((row) => {
        const { name, cas, clpIndex, group, classification, indicative, element, ...factors } = substanceById(row.id);
        const ours = {
            name_en: name.en,
            name_it: name.it,
            cas: cas ?? null,
            index_no: clpIndex ?? null,
            group,
            classification: classesText(row.basis.includes("Japan's") ? indicative : classification),
            m_acute: factors.mFactorAcute ?? null,
            m_chronic: factors.mFactorChronic ?? null,
            ...(row.element && { element: element.symbol.split(' ')[0], element_to_compound_factor: element.factor }),
        };
        return differences(row.id, ours, row);
    });
}

/** Each compound must be in its role, and must trigger each property from the listed concentration and no lower. */
function metalFaults() {
    return table('chemistry/metals.csv').flatMap(
        ({ element, substance_id: id, role, each_hp_from_element_mg_kg: from }) => {
            const triggers = (hp, value) => {
                const row = {
                    id,
                    parameterId: element,
                    name: '',
                    value,
                    sign: '=',
                    unit: 'mg/kg',
                    substance: substanceById(id),
                };
                // A negative corrosion test keeps HP8 from removing HP4.
                const testResults = hp === 'HP4' ? { HP8: false } : {};
                const { results } = calculate([row], { ...NO_CONDITIONS, physicalState: 'solid', testResults });
                return results.find((result) => result.hp === hp).outcome === 'triggered';
            };
            const limits = from?.split(';').map((pair) => pair.split(':')) ?? [];
            return [
                ...['default', 'cautious']
                    .filter((name) => role.includes(name) !== (ELEMENTS.compounds[element]?.[name] === id))
                    .map((name) => `${id}: wrong as the ${name} compound`),
                ...limits
                    .filter(([hp, mgKg]) => !triggers(hp, Number(mgKg)) || triggers(hp, mgKg - 1))
                    .map(([hp, mgKg]) => `${id}: ${hp} does not start at ${mgKg}`),
            ];
        },
    );
}

const popFaults = () =>
    table('chemistry/pops.csv')
        .filter(({ notes }) => notes !== 'Expired')
        .flatMap((row) => {
            if (row.row_type === 'tef') return differences(row.id, { tef: pops.tefs[row.id] }, row);
            const { limitMgKg, next, makesHazardous } = pops.entries.find(({ id }) => id === row.id);
            const limit = next && !row.valid_to ? next.limitMgKg : limitMgKg;
            return differences(row.id, { limit, makes_waste_hazardous: makesHazardous ? 'yes' : 'no' }, row);
        });

const faults = [...exampleFaults(), ...substanceFaults(), ...metalFaults(), ...popFaults()];
for (const fault of faults) console.error(fault);
console.log(
    `Hazard: ${EXAMPLE_COUNT} worked examples, ${BUNDLED_SUBSTANCES.length} substances, ${faults.length} faults.`,
);
process.exitCode = faults.length ? 1 : 0;
