import { ENTRIES, findEntry } from '../../../domain/catalogue/entries.js';
import { articleLabel, citationLabel } from '../../../domain/laws/citations.js';
import { allTerms, searchGlossary } from '../../../domain/laws/glossary.js';
import { actsAbout, allActs, findAct, keyPointsOf, TOPICS } from '../../../domain/laws/library.js';
import { allPaths } from '../../../domain/laws/paths.js';
import { readingFor } from '../../../domain/laws/reading.js';
import { LANGUAGES } from '../../../locales/index.js';

const POINTS = allActs().flatMap(({ id }) => keyPointsOf(id).map((point) => ({ lawId: id, ...point })));
const PATH_STEPS = allPaths().flatMap((path) => Object.values({ ...path.questions, ...path.outcomes }));
const CITATIONS = [...POINTS, ...allTerms().map(({ source }) => source), ...PATH_STEPS.flatMap((s) => s.citations)];

const withPlainSpaces = (text) => text.replaceAll('\u00a0', ' ');

function bilingualTextsIn(value) {
    if (typeof value !== 'object') return [];
    return 'it' in value || 'en' in value ? [value] : Object.values(value).flatMap(bilingualTextsIn);
}

test('the library has at least 30 acts, each with key points, a topic and an official link', () => {
    expect(new Set(allActs().map(({ id }) => id)).size).toBe(allActs().length);
    expect(allActs().length).toBeGreaterThanOrEqual(30);
    for (const { id, topic, otherTopics = [], url } of allActs()) {
        expect(keyPointsOf(id).length).toBeGreaterThan(0);
        expect(TOPICS).toEqual(expect.arrayContaining([topic, ...otherTopics]));
        expect(url).toMatch(/^https:\/\/(www\.normattiva\.it|www\.gazzettaufficiale\.it|eur-lex\.europa\.eu)\//);
    }
});

test('a topic lists its acts, including one that is mainly about something else', () => {
    expect(actsAbout(null)).toEqual(allActs());
    expect(actsAbout('penalties').map(({ id }) => id)).toEqual([
        'dlgs-152-2006',
        'dl-116-2025',
        'l-147-2025',
        'dlgs-231-2001',
    ]);
});

test('every law id of the catalogue is in the library', () => {
    expect(ENTRIES.flatMap(({ lawIds }) => lawIds).filter((id) => !findAct(id))).toEqual([]);
});

test.each([
    ['170605', 'dm-248-2004'],
    ['130205', 'dlgs-95-1992'],
    ['160209', 'dlgs-209-1999'],
    ['200136', 'dlgs-49-2014'],
    ['160601', 'reg-2023-1542'],
    ['160104', 'dlgs-209-2003'],
    ['180103', 'dpr-254-2003'],
    ['170504', 'dpr-120-2017'],
    ['170904', 'dm-127-2024'],
    ['160103', 'dm-182-2019'],
])('code %s links to its own act, %s', (code, lawId) => {
    expect(findEntry(code).lawIds).toContain(lawId);
});

test('every citation opens a point of its article, and has a label in both languages', () => {
    for (const citation of CITATIONS) {
        expect(citation.article).toMatch(/^(\d+(-[a-z]+)?|Allegato( \w+)?|Considerando|Dispositivo|Oggetto)$/);
        expect(readingFor(citation).cited?.article).toBe(citation.article);
        for (const language of LANGUAGES) expect(citationLabel(citation, language)).not.toMatch(/laws\.|undefined/);
    }
});

test('a citation opens the point for its paragraph, or the definition that it names', () => {
    const citedTitle = (place) => readingFor({ lawId: 'dlgs-152-2006', ...place }).cited?.title.en;
    expect(citedTitle({ article: '256', paragraph: '5' })).toBe('Penalties: unlawful mixing');
    expect(citedTitle({ article: '185-bis', paragraph: '2', letter: 'c' })).toBe('Temporary storage: how to keep it');
    expect(citedTitle({ article: '183', paragraph: '1', letter: 'mm' })).toBe('Collection centre');
    expect(citedTitle({ article: '187' })).toBe('Ban on mixing');
    expect(citedTitle({ article: '999' })).toBeUndefined();
    expect(citedTitle({})).toBeUndefined();
});

test.each([
    [{ lawId: 'dlgs-152-2006', article: '185-bis', paragraph: '2', letter: 'b' }, 'it', 'Art. 185-bis, c. 2, lett. b)'],
    [{ lawId: 'dir-2008-98', article: '7', paragraph: '4' }, 'it', 'Art. 7, par. 4'],
    [{ lawId: 'dlgs-36-2003', article: 'Allegato 5', paragraph: '2' }, 'en', 'Annex 5, point 2'],
    [{ lawId: 'reg-1357-2014', article: 'Allegato III', paragraph: 'HP3' }, 'en', 'Annex III, HP3'],
])('%j reads properly in %s', (citation, language, label) => {
    expect(withPlainSpaces(articleLabel(citation, language))).toBe(label);
});

test('asbestos codes are quoted with the asterisk that the catalogue gives them', () => {
    const quoted = keyPointsOf('dm-248-2004').flatMap(({ text }) => text.it.match(/\d\d \d\d \d\d\*?/g) ?? []);
    expect(quoted).toHaveLength(5);
    for (const code of quoted) expect(code.endsWith('*')).toBe(findEntry(code.replace(/\D/g, '')).hazardous);
});

test('every text is in both languages', () => {
    const texts = bilingualTextsIn([allActs(), POINTS, allTerms(), allPaths()]);
    expect(texts.length).toBeGreaterThan(900);
    expect(texts.filter(({ it, en }) => !it?.trim() || !en?.trim())).toEqual([]);
});

test('the two languages give the same figures', () => {
    const figuresIn = (text) => (text.match(/\d+(?:[.,]\d+)*/g) ?? []).map((n) => n.replace(/\D/g, '')).sort();
    const statements = bilingualTextsIn([allActs(), POINTS.map(({ text }) => text), allTerms(), allPaths()]);
    expect(statements.filter(({ it, en }) => figuresIn(it).join() !== figuresIn(en).join())).toEqual([]);
});

describe('the glossary', () => {
    const found = (query, language) => searchGlossary(query, language).map(({ term }) => term[language]);

    test('has at least 50 terms, in alphabetical order', () => {
        for (const language of LANGUAGES) expect(new Set(found('', language)).size).toBeGreaterThanOrEqual(50);
        expect(found('', 'it').slice(0, 2)).toEqual(['Aggregato recuperato', 'Albo nazionale gestori ambientali']);
    });

    test('finds a term whatever its case, accents, number or language', () => {
        expect(found(' RESPONSABILITA estesa ', 'it')).toEqual(['Responsabilità estesa del produttore']);
        expect(found('sottoprodotti', 'en')[0]).toBe('By-product');
        expect(found('isola ecologica', 'it')).toEqual(['Centro di raccolta']);
        expect(found('zzz', 'it')).toEqual([]);
    });

    test('lists a named term before those that only mention it', () => {
        const terms = found('discarica', 'it');
        expect(terms[0]).toBe('Discarica');
        expect(terms).toContain('Percolato');
    });
});
