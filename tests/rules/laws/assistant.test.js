import * as fc from 'fast-check';
import { LONGEST_QUESTION } from '../../../domain/laws/assistant.js';
import { placeOf } from '../../../domain/laws/citations.js';
import { readingFor } from '../../../domain/laws/reading.js';
import { searchLine } from '../../../domain/wordSearch.js';
import { questionSet, shareRight } from '../../../scripts/benchmarks/lawQuestions.js';
import { LocalModel } from '../../../services/LocalModel.js';

const firstCited = async (question) => {
    const { lawId, article } = (await LocalModel.answer(question)).citations[0];
    return `${lawId} ${article}`;
};

test.each([
    ['Per quanto tempo posso tenere i rifiuti in azienda?', 'dlgs-152-2006 185-bis'],
    ['How long can I keep infectious waste?', 'dpr-254-2003 8'],
    ['multa per trasporto senza formulario', 'dlgs-152-2006 258'],
    ['who signs the formulario?', 'dm-59-2023 5'],
    ['ART.184 TER', 'dlgs-152-2006 184-ter'],
    ['hp 14', 'reg-2017-997 Allegato'],
    ["cos'è il DPR 120 del 2017?", 'dpr-120-2017 2'],
    ['d.lgs. 36/03', 'dlgs-36-2003 2'],
    ['chi deve iscriversi al renrti', 'dlgs-152-2006 188-bis'],
    ['bastano i registri IVA per i rottami?', 'dlgs-152-2006 190'],
    ['miscelazione', 'dlgs-152-2006 187'],
    ['cassone a noleggio: quanto tempo posso tenere i rifiuti?', 'dlgs-152-2006 185-bis'],
    ['da quando il FIR digitale è obbligatorio?', 'dm-59-2023 15'],
    ['requisiti del sottoprodoto', 'dlgs-152-2006 184-bis'],
])('"%s" cites %s first', async (question, place) => {
    expect(await firstCited(question)).toBe(place);
});

test.each([
    '',
    '   ',
    '???',
    'Come si fa la carbonara?',
    'Come si calcola la TARI?',
    'Cosa rischio se guido senza patente?',
    'constructor __proto__',
])('"%s" gets no answer', async (question) => {
    expect(await LocalModel.answer(question)).toBeNull();
});

test('the answer is in the language asked for, or else in that of the question', async () => {
    expect((await LocalModel.answer('Can I mix hazardous waste?')).text).toMatch(/It is forbidden to mix/);
    expect((await LocalModel.answer('Posso miscelare rifiuti pericolosi?')).text).toMatch(/È vietato miscelare/);
    expect((await LocalModel.answer('Can I mix hazardous waste?', 'it')).text).toMatch(/È vietato miscelare/);
});

test('a question that is not text, or is too long, is refused', async () => {
    await expect(LocalModel.answer(undefined)).rejects.toThrow('must be a string');
    await expect(LocalModel.answer('a'.repeat(LONGEST_QUESTION + 1))).rejects.toThrow('over 500 characters');
});

test('any answer quotes one to three distinct articles, each of which opens in Law Detail', async () => {
    const words = questionSet('development').flatMap(({ question }) => question.split(' '));
    const anyWord = fc.oneof(fc.constantFrom(...new Set(words)), fc.string({ unit: 'grapheme', maxLength: 3 }));
    let answered = 0;

    await fc.assert(
        fc.asyncProperty(fc.array(anyWord, { minLength: 3, maxLength: 12 }), async (parts) => {
            const answer = await LocalModel.answer(parts.join(' '));
            if (!answer) return;
            answered += 1;
            const articles = answer.citations.map(({ lawId, article }) => `${lawId} ${article}`);
            expect([1, 2, 3]).toContain(articles.length);
            expect(new Set(articles).size).toBe(articles.length);
            for (const citation of answer.citations) {
                expect(answer.text).toContain(citation.text);
                expect(readingFor(placeOf(citation)).cited.article).toBe(citation.article);
            }
        }),
    );
    expect(answered).toBeGreaterThan(5);
});

test.each([
    ['heldOut', 0.85],
    ['sealed', 0.85],
])('the %s questions score at least %d', async (name, least) => {
    expect(await shareRight(questionSet(name))).toBeGreaterThanOrEqual(least);
});

test.each([
    ['development', 0.9, 0.9],
    ['asides', 0.85, 0.85],
])(
    'of the %s questions, %d of those answerable are cited and %d of the rest declined',
    async (name, cited, declined) => {
        const questions = questionSet(name);
        expect(await shareRight(questions.filter(({ accepted }) => accepted.length > 0))).toBeGreaterThanOrEqual(cited);
        expect(await shareRight(questions.filter(({ accepted }) => accepted.length === 0))).toBeGreaterThanOrEqual(
            declined,
        );
    },
);

test('no test question is among those tuned on', () => {
    const lines = (name) => questionSet(name).map(({ question }) => searchLine(question));
    const tuned = new Set(lines('development'));
    expect(['heldOut', 'sealed', 'asides'].flatMap(lines).filter((line) => tuned.has(line))).toEqual([]);
});
