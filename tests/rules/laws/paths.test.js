import { allPaths, followPath } from '../../../domain/laws/paths.js';

const pathNamed = (id) => allPaths().find((path) => path.id === id);

function everyWalk(path, answers = []) {
    const { question } = followPath(path, answers);
    if (!question || answers.length > Object.keys(path.questions).length) return [answers];
    return ['yes', 'no'].flatMap((answer) => everyWalk(path, [...answers, answer]));
}

test.each(['byProduct', 'temporaryStorage', 'mirrorEntry'])('every walk of %s ends in a cited outcome', (id) => {
    const path = pathNamed(id);
    const ends = everyWalk(path).map((answers) => followPath(path, answers));

    for (const { outcome } of ends) expect(outcome.citations.length).toBeGreaterThan(0);
    expect(new Set(ends.map(({ outcome }) => outcome))).toEqual(new Set(Object.values(path.outcomes)));
    const asked = ends.flatMap(({ answered }) => answered.map(({ question }) => question));
    expect(new Set(asked)).toEqual(new Set(Object.values(path.questions)));
});

test.each([
    ['byProduct', 'no yes yes yes yes yes', 'isByProduct'],
    ['byProduct', 'no yes no', 'notCertain'],
    ['byProduct', 'yes', 'soilRules'],
    ['temporaryStorage', 'yes yes yes no no yes', 'lawfulByTime'],
    ['temporaryStorage', 'yes yes yes no no no no yes', 'lawfulByVolume'],
    ['temporaryStorage', 'yes yes yes no no no no no', 'overVolume'],
    ['temporaryStorage', 'yes yes yes no no no yes yes', 'lawfulSoil'],
    ['temporaryStorage', 'yes yes yes no yes', 'overYear'],
    ['temporaryStorage', 'yes yes yes yes no', 'infectiousLate'],
    ['temporaryStorage', 'no no', 'wrongPlace'],
    ['mirrorEntry', 'yes no yes no no', 'notHazardous'],
    ['mirrorEntry', 'yes no yes no yes', 'hazardousByPops'],
    ['mirrorEntry', 'yes no no no', 'precaution'],
    ['mirrorEntry', 'yes yes', 'stillHazardous'],
])('%s answered "%s" ends in %s', (id, answers, outcome) => {
    expect(followPath(pathNamed(id), answers.split(' ')).outcome).toBe(pathNamed(id).outcomes[outcome]);
});
