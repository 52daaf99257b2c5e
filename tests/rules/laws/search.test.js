import { searchPoints } from '../../../domain/laws/actSearch';
import { searchGlossary } from '../../../domain/laws/glossary';
import { keyPointsOf } from '../../../domain/laws/library';

test.each([
    ['rifiuto', 'Rifiuto'],
    ['Rifiuti', 'Rifiuto'],
    ['waste', 'Rifiuto'],
    ['raccolta', 'Raccolta'],
    ['rifiuti pericolosi', 'Rifiuto pericoloso'],
    ['EER', 'Elenco europeo dei rifiuti (EER)'],
    ['codice CER', 'Elenco europeo dei rifiuti (EER)'],
    ['POP', 'Inquinanti organici persistenti (POP)'],
    ['olio', 'Oli usati'],
    ['RAEE', 'RAEE'],
])('the glossary lists first, for "%s", %s', (query, term) => {
    expect(searchGlossary(query, 'it')[0].term.it).toBe(term);
});

describe('searching an act', () => {
    const articles = (query) => [
        ...new Set(searchPoints(keyPointsOf('dlgs-152-2006'), query).map(({ article }) => article)),
    ];

    test.each(['185-bis', 'art. 185 bis', 'Articolo 185bis', 'art 185-bis, c. 2'])('"%s" is that article', (query) => {
        expect(articles(query)).toEqual(['185-bis']);
    });

    test('a number brings the articles inserted after it', () =>
        expect(articles('184')).toEqual(['184', '184-bis', '184-ter']));

    test('words match in any form, titles first', () => {
        expect(articles('miscelazioni')[0]).toBe('187');
        expect(articles('formulari')).toContain('193');
        expect(articles('258 certificato')).toEqual(['258']);
        expect(articles('allegato B')).toContain('Allegato B');
        expect(articles('carbonara')).toEqual([]);
    });
});
