import { openReader } from '../../../domain/classifier/reader';
import { storeTermTable } from '../../../domain/classifier/termTable';
import { tokenise } from '../../../domain/classifier/tokens';
import { fitMember } from '../../../training/reader/fit';
import { parseSentence } from '../../../training/reader/sentences';
import { SETTINGS } from '../../../training/settings';
import { splitCorpus } from '../../../training/split';

test('a marked sentence gives its kind, codes and the role of each word', () => {
    expect(parseSentence('no 170504 [terra] ~della fonderia~, {non è pericolosa}')).toMatchObject({
        kind: 'no',
        codes: ['170504'],
        text: 'terra della fonderia, non è pericolosa',
        spans: [
            { role: 'waste', words: ['terra'] },
            { role: 'context', words: [] },
            { role: 'aside', words: ['della', 'fonderia'] },
            { role: 'context', words: [','] },
            { role: 'clause', words: ['non', 'e', 'pericolosa'] },
        ],
    });
});

describe('a network trained on two sentences with the same words', () => {
    const LINES = ['no 170504 [soil] {looked bad but tested good}', 'yes 170503 [soil] {looked good but tested bad}'];
    const sentences = Array(32).fill(LINES.map(parseSentence)).flat();
    const shares = Object.fromEntries(Object.keys(SETTINGS.reader.shares).map((name) => [name, 0]));
    const settings = {
        ...SETTINGS.reader,
        sizes: { word: 8, state: 8, feature: 8 },
        epochs: 30,
        batch: 8,
        rate: 0.02,
        shares,
    };
    const train = () => fitMember({ sentences, phrases: [], lexicon: new Map() }, settings, 1);

    test('tells them apart once stored and opened as the app opens it', () => {
        const { layers, vectors } = train();
        const terms = storeTermTable(vectors.keys(), (key) => [...vectors.get(key)]);
        const read = openReader({ sizes: settings.sizes, terms, members: [layers] });
        for (const { text, kind } of sentences.slice(0, 2)) {
            const { kinds, roles } = read(tokenise(text));
            expect(kinds[kind]).toBeGreaterThan(0.9);
            expect(roles[0].wasteStart).toBeGreaterThan(0.9);
            expect(roles[3].clause).toBeGreaterThan(0.9);
        }
    });

    test('is the same for the same seed', () => expect(train().layers).toEqual(train().layers));
});

test('no held-out phrase repeats the words of one that is trained on', () => {
    const phrases = Array.from({ length: 200 }, (_, at) => [`alpha beta gamma w${at}`, `W${at}, gamma beta alpha`])
        .flat()
        .map((text, at) => ({ text, label: String(at >> 1) }));
    const { training, heldOut } = splitCorpus(phrases);
    expect(heldOut.length).toBeGreaterThan(0);
    expect(training.filter(({ label }) => heldOut.some(({ codes }) => codes.includes(label)))).toEqual([]);
});
