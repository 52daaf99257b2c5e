import * as fc from 'fast-check';
import { ENTRIES_IN_FORCE, findEntry } from '../../../domain/catalogue/entries';
import { counterpartsOf } from '../../../domain/classifier/counterparts';

import { PHYSICAL_STATES } from '../../../domain/physicalStates';
import { LocalModel } from '../../../services/LocalModel';

const { classify } = LocalModel;
const shownBy = ({ code, alternatives }) => [code, ...alternatives.map((alternative) => alternative.code)];
const IN_FORCE = ENTRIES_IN_FORCE.map(({ code }) => code);

describe('the first proposal', () => {
    test.each([
        ['the core job', 'lastre di eternit dal tetto del capannone', '170605'],
        ['English, unannounced', 'spent fluorescent tubes from the office', '200121'],
        ['typos', 'sfridi di cartongeso e lastre di catrongesso', '170802'],
        ['origin: a vehicle', 'vetri delle auto rottamate', '160120'],
        ['origin: a building', 'vetri delle finestre, da demolizione', '170202'],
        ['origin: packaging', 'bottiglie di vetro vuote', '150107'],
        ['the new battery codes', 'batterie al litio dei monopattini', '160607'],
        ['hazard stated', "fresato d'asfalto, IPA oltre i limiti", '170301'],
        ['hazard denied', "fresato d'asfalto senza catrame", '170302'],
        ['a code cited alone', 'codice EER 17.04.05', '170405'],
        [
            'a note that is mostly about something else',
            'Buongiorno, scusate il ritardo, ieri ero dal commercialista. Abbiamo venti pneumatici fuori uso. Richiamatemi domani mattina, grazie.',
            '160103',
        ],
    ])('%s', async (_, text, code) => expect((await classify(text)).code).toBe(code));

    test.each(['a che ora comincia la riunione?', 'some stuff to get rid of', '1234567890', '🙂🙂🙂🙂🙂', ''])(
        'is withheld for "%s"',
        async (text) => expect(await classify(text)).toBeNull(),
    );

    test('follows the physical state where the words leave it open', async () => {
        const text = 'residui dal trattamento dei fumi della acciaieria';
        expect((await classify(text, 'sludge')).code).toMatch(/^10021[345]$/);
        expect((await classify(text, 'powder')).code).toMatch(/^10020[78]$/);
    });
});

describe('mirror entries', () => {
    test.each(['terre e rocce da scavo', 'terre e rocce da scavo, analisi in corso', 'terra da scavo senza amianto'])(
        '"%s" shows both sides, is not sure, and asks',
        async (text) => {
            const result = await classify(text);
            expect(shownBy(result)).toEqual(expect.arrayContaining(['170503', '170504']));
            expect(result.confidence).not.toBe('high');
            expect(result.followUp.topic).toBe('hazard');
            expect(result.reasoning.en).toMatch(/Analyses that usually settle it: .*hydrocarbons/);
        },
    );

    test.each([
        ['travi in legno dalla demolizione del tetto', '170204'],
        ['steel rebar from a demolished bridge', '170409'],
        ['blocchi di calcestruzzo demoliti', '170106'],
    ])('"%s" is silent on hazard, so %s is shown and confidence is not high', async (text, hazardousSide) => {
        const result = await classify(text);
        expect(shownBy(result)).toContain(hazardousSide);
        expect(result.confidence).not.toBe('high');
    });

    test('no designation, typed bare, settles on its own "other than" side with high confidence', async () => {
        const mirrors = ENTRIES_IN_FORCE.filter(
            ({ code, hazardous, description }) =>
                !hazardous && counterpartsOf(code).length > 0 && description.en.includes(' other than'),
        );
        expect(mirrors.length).toBeGreaterThan(100);
        for (const { code, description } of mirrors) {
            const result = await classify(description.en.split(' other than')[0]);
            expect([code, result?.code === code && result.confidence]).not.toEqual([code, 'high']);
        }
    });

    test.each([
        ['old floor tiles, possibly asbestos', /asbestos/],
        ['calcinacci con qualche pezzo di eternit', /asbestos/],
        ['cavi elettrici, forse con PCB', /PCB/],
        ['steel beams from the oil store', /./],
        ['wooden poles, tar', /./],
    ])('"%s" shows a hazardous code', async (text, wording) => {
        const hazardous = shownBy(await classify(text))
            .map(findEntry)
            .filter((entry) => entry.hazardous);
        expect(hazardous.map(({ description }) => description.en)).toContainEqual(expect.stringMatching(wording));
    });
});

describe('a claim that the waste is harmless', () => {
    test('does not talk asbestos off the list', async () => {
        const result = await classify('lastre di eternit del tetto, non pericolose');
        expect(result.code).toBe('170605');
        expect(result.confidence).not.toBe('high');
    });

    test('is pointed out when the entry has no other side', async () => {
        const result = await classify('used engine oil, non-hazardous');
        expect(findEntry(result.code).hazardous).toBe(true);
        expect(result.reasoning.en).toContain('says “non-hazardous”, but this entry is hazardous');
    });
});

describe('the follow-up question', () => {
    test('about hazard moves the proposal to the side answered, and the reasoning says so', async () => {
        const stated = await classify('terre e rocce da scavo', null, { hazard: 'stated' });
        const denied = await classify('terre e rocce da scavo', null, { hazard: 'denied' });
        expect([stated.code, denied.code]).toEqual(['170503', '170504']);
        expect(stated.reasoning.en).toContain('You answered that the waste is hazardous');
        expect(stated.followUp).toBeNull();
    });

    test('about origin leads to a code under each option', async () => {
        const { followUp } = await classify('rottami di vetro');
        expect(followUp.topic).toBe('origin');
        expect(followUp.options.length).toBeGreaterThan(1);
        for (const origin of followUp.options) {
            const entry = findEntry((await classify('rottami di vetro', null, { origin })).code);
            expect([entry.code.slice(0, origin.length), entry.description.en]).toEqual([
                origin,
                expect.stringContaining('glass'),
            ]);
        }
    });
});

test('the reasoning quotes the words that counted as they were typed, and no idle ones', async () => {
    const { reasoning } = await classify('domani mattina 3 bancali di lastre di ETERNIT qzxwv');
    const [cited] = reasoning.en.split('\n');
    expect(cited).toContain('“ETERNIT”');
    expect(cited).not.toContain('domani');
    expect(reasoning.en).toContain('does not know: “qzxwv”');
    expect(reasoning.it).toContain('«ETERNIT»');
});

test('any string gives up to three different codes in force, or no proposal', async () => {
    const fragments = [
        '__proto__',
        'constructor',
        '🛢️',
        '170503',
        '16 06 05',
        'отходы',
        '废物',
        '{{x}}',
        '$t(a)',
        '\n',
    ];
    const words = ['senza', 'not', 'amianto', 'oil', 'fanghi', 'batteries', 'analisi', 'ok', ',', '<', 'pericoloso'];
    const texts = fc.oneof(
        fc.string({ unit: 'binary', maxLength: 300 }),
        fc.array(fc.constantFrom(...fragments, ...words), { maxLength: 12 }).map((parts) => parts.join(' ')),
    );
    await fc.assert(
        fc.asyncProperty(texts, fc.option(fc.constantFrom(...PHYSICAL_STATES)), async (text, state) => {
            const result = await classify(text, state);
            if (result === null) return;
            const shown = shownBy(result);
            expect(shown.filter((code) => IN_FORCE.includes(code))).toEqual([...new Set(shown)].slice(0, 3));
            expect(['high', 'medium', 'low']).toContain(result.confidence);
            expect(Object.values(result.reasoning).join()).not.toMatch(/undefined|classifier\./);
        }),
        { numRuns: 400 },
    );
});

test('bad input is refused by name', async () => {
    await expect(classify('a'.repeat(1001))).rejects.toThrow('over 1000 characters');
    await expect(classify('terra da scavo', 'plasma')).rejects.toThrow('must be one of');
    await expect(classify(undefined)).rejects.toThrow('must be a string');
});
