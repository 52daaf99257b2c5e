import { allTerms } from '../../../domain/laws/glossary';
import { keyPointsOf } from '../../../domain/laws/library';
import { allPaths } from '../../../domain/laws/paths';

const point = (article, paragraph, lawId = 'dlgs-152-2006') =>
    keyPointsOf(lawId).find((one) => one.article === article && one.paragraph === paragraph).text;
const help = (pathId, question) => allPaths().find(({ id }) => id === pathId).questions[question].help;
const definition = (name) => allTerms().find(({ term }) => term.it === name).definition;

test.each([
    [
        '185-bis(1)(b)',
        help('temporaryStorage', 'elsewhere'),
        'altri luoghi di raggruppamento',
        'other gathering places',
    ],
    ['the dioxin limit', help('mirrorEntry', 'pops'), 'PCB diossina-simili', 'dioxin-like PCBs'],
    ['258(4-bis)', point('258', '4'), 'confiscato', 'confiscated'],
    ['256(6)', point('256', '6'), '259-bis', '259-bis'],
    ['256(1)', point('256', '1, 1-bis, 1-ter, 1-quater'), '29-quattuordecies', '29-quattuordecies'],
    ['256(3)', point('256', '3, 3-bis, 3-ter'), '29-quattuordecies', '29-quattuordecies'],
    ['208(12)', point('208', '12, 13'), '29-octies', '29-octies'],
    ['25-undecies', point('25-undecies', undefined, 'dlgs-231-2001'), 'secondo periodo', 'second sentence'],
    ['excavated soil', definition('Terre e rocce da scavo'), 'sedimenti', 'sediment'],
])('%s keeps its condition in both languages', (_place, text, it, en) => {
    expect(text).toEqual({ it: expect.stringContaining(it), en: expect.stringContaining(en) });
});
