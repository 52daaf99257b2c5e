import { findEntry } from '../../../domain/catalogue/entries';
import { LocalModel } from '../../../services/LocalModel';

const { classify, exclusion } = LocalModel;
const shownBy = ({ code, alternatives }) => [code, ...alternatives.map((alternative) => alternative.code)];

describe('the side of a pair', () => {
    test.each([
        ['terra da scavo, le analisi non risultano conformi ai limiti', '170503'],
        ['terra di scavo, tutto nei limiti ad eccezione del piombo', '170503'],
        ['terra da scavo, nessun campione oltre i limiti', '170504'],
        ['stracci puliti, mai usati con olio', '150203'],
        ['stracci non riutilizzabili sporchi di olio', '150202'],
        ['terreno non contaminato ma con frammenti di eternit', '170503'],
        ['excavated soil, far from clean', '170503'],
        ['excavated soil: we feared contamination, but it tested clean', '170504'],
    ])('"%s" is %s', async (text, code) => expect((await classify(text)).code).toBe(code));

    test.each([
        'terra scavata oltre il limite di proprietà',
        'terra da scavo, non si esclude contaminazione',
        'excavated soil, may be contaminated',
    ])('"%s" settles nothing', async (text) => {
        const result = await classify(text);
        expect(shownBy(result)).toEqual(expect.arrayContaining(['170503', '170504']));
        expect(result.confidence).not.toBe('high');
    });

    test.each([
        ['terra da scavo, le analisi non risultano conformi ai limiti', 'le analisi non risultano conformi ai limiti'],
        ['terra di scavo, tutto nei limiti ad eccezione del piombo', 'tutto nei limiti ad eccezione del piombo'],
    ])('the reasoning for "%s" quotes the whole clause', async (text, clause) => {
        expect((await classify(text)).reasoning.it).toContain(`«${clause}»`);
    });
});

test.each(['farmaci del reparto, tutti tranne i citotossici', 'all the ward medicines except cytotoxic ones'])(
    '"%s" is not surely what it leaves out',
    async (text) => expect(await classify(text)).not.toMatchObject({ code: '180108', confidence: 'high' }),
);

describe('a figure', () => {
    test('over a limit gives the hazardous side, with its properties and a row for the HP Assessment', async () => {
        const result = await classify('terra da scavo, piombo 30000 mg/kg');
        expect(result).toMatchObject({ code: '170503', figures: [{ name: 'piombo', value: 30000 }] });
        expect(result.reasoning.en).toMatch(/“piombo 30000 mg\/kg”.*HP10/);
    });

    test('over a limit outranks a claim that the waste is clean, and is then not "high"', async () => {
        const result = await classify('terra da scavo non pericolosa, piombo 30000 mg/kg');
        expect(result.code).toBe('170503');
        expect(result.confidence).not.toBe('high');
    });

    test('that is harmless proves nothing either way', async () => {
        const result = await classify('terra da scavo, piombo 5 mg/kg');
        expect(result).toMatchObject({ code: '170504', followUp: { topic: 'hazard' } });
        expect(result.confidence).not.toBe('high');
    });

    test.each([
        ['terra da scavo pericolosa con piombo 5 mg/kg', '170503'],
        ['terra da scavo intrisa di gasolio, piombo 5 mg/kg', '170503'],
        ['stracci sporchi di solvente piombo 2 mg/kg', '150202'],
        ['soil with asbestos fragments and lead 20 mg/kg', '170503'],
    ])('that is harmless leaves "%s" as %s', async (text, code) => {
        expect(await classify(text)).toMatchObject({ code, confidence: 'medium' });
    });

    test('in words is never "high"', async () => {
        expect((await classify('terreno contaminato da mercurio, due microgrammi al chilo')).confidence).not.toBe(
            'high',
        );
    });

    test('for PCB decides the code of an oil', async () => {
        expect((await classify('olio del trasformatore, PCB 12 ppm')).code).toBe('130307');
        expect((await classify('olio del trasformatore, PCB 400 ppm')).code).toBe('130301');
    });
});

test.each([
    ['macerie di un ex oleificio', /^170(107|904)$/],
    ['old window frames, wood, the glass already removed', /^170201$/],
])('the waste in "%s" is found beside a more striking noun', async (text, code) => {
    expect((await classify(text)).code).toMatch(code);
});

describe('a list', () => {
    test('gives a proposal for each waste, beside its own words', async () => {
        expect((await classify('olio esausto, filtri olio, batterie')).streams).toMatchObject([
            { text: 'olio esausto', code: expect.stringMatching(/^1302/) },
            { text: 'filtri olio', code: '160107' },
            { text: 'batterie', code: '160601' },
        ]);
    });

    test.each([
        ['cemento, mattoni, legno, vetro e cartongesso', ['170101', '170102', '170201', '170202', '170802']],
        ['concrete, timber, plasterboard, cables', ['170101', '170201', '170802', '170411']],
    ])('of bare names, "%s", is split at each', async (text, codes) => {
        expect((await classify(text)).streams.map(({ code }) => code)).toEqual(codes);
    });

    test('keeps together a waste whose name holds an "and"', async () => {
        const { streams } = await classify('pneumatici; stracci e guanti sporchi di grasso; filtri olio');
        expect(streams.map(({ code }) => code)).toEqual(['160103', '150202', '160107']);
        expect(streams[1].text).toBe('stracci e guanti sporchi di grasso');
    });

    test('keeps a verdict with the waste that it is about', async () => {
        const { streams } = await classify('stracci sporchi di olio, pneumatici e terra da scavo non contaminata');
        expect(streams.map(({ code }) => code)).toEqual(['150202', '160103', '170504']);
    });

    test('gives no code to an item that is outside waste law', async () => {
        const { streams } = await classify('pneumatici, filtri olio, batterie, parafulmine radioattivo');
        expect(streams[3]).toEqual({ text: 'parafulmine radioattivo', code: null, exclusion: 'radioactive' });
    });

    test('takes an answer for each waste', async () => {
        const { streams } = await classify('pneumatici, terra da scavo, cartongesso', null, {
            streams: [{}, { hazard: 'stated' }],
        });
        expect(streams.map(({ code }) => code)).toEqual(['160103', '170503', '170802']);
    });

    test.each([
        'un cassone di macerie miste: mattoni, intonaco e piastrelle',
        'macerie miste, mattoni, intonaco',
        'terre e rocce da scavo',
    ])('"%s" is one waste', async (text) =>
        expect(await classify(text)).toEqual(expect.not.objectContaining({ streams: expect.anything() })),
    );
});

describe('outside waste law', () => {
    test.each([
        ['rottami di acciaio radioattivi', 'radioactive'],
        ['bomba inesplosa trovata nello scavo', 'explosive'],
        ['fumi emessi in atmosfera dal camino', 'emission'],
        ['waste water discharged to the sewer under permit', 'discharge'],
        ['carcassa di una vacca morta in stalla', 'carcass'],
        ['contaminated soil left in place, not excavated', 'ground'],
    ])('"%s" gets no code, as %s', async (text, ground) => {
        expect(await classify(text)).toBeNull();
        expect(await exclusion(text)).toMatchObject({ ground });
    });

    test.each(['rottami di acciaio, non radioattivi', 'acque di lavaggio portate via in autobotte'])(
        '"%s" is a waste',
        async (text) => {
            expect(await exclusion(text)).toBeNull();
            expect(findEntry((await classify(text)).code)).toBeDefined();
        },
    );
});

describe('an answer', () => {
    test('that a suspected substance is absent is obeyed, and mentioned', async () => {
        const result = await classify('lastre in fibrocemento, forse amianto', null, { hazard: 'denied' });
        expect(findEntry(result.code).hazardous).toBe(false);
        expect(result.reasoning.en).toContain('You answered that the waste is non-hazardous');
    });

    test('against what the note states is obeyed, but the conflict is shown', async () => {
        const result = await classify('terra da scavo contaminata da gasolio', null, { hazard: 'denied' });
        expect(result.code).toBe('170504');
        expect(result.confidence).not.toBe('high');
        expect(result.reasoning.en).toContain('Yet the description says “');
    });

    test('that cannot be obeyed is explained', async () => {
        const result = await classify('olio motore esausto', null, { hazard: 'denied' });
        expect(findEntry(result.code).hazardous).toBe(true);
        expect(result.confidence).not.toBe('high');
        expect(result.reasoning.en).toContain('has no fitting non-hazardous counterpart');
    });

    test.each([{ hazard: 'maybe' }, { origin: '21' }, { streams: [{ kind: '999999' }] }])('%j is refused', (answer) =>
        expect(classify('terra da scavo', null, answer)).rejects.toThrow(RangeError),
    );
});
