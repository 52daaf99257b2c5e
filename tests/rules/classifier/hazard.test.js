import { readDescription } from '../../../domain/classifier/terms';

const hazardOf = (text) => readDescription(text).hazard;
const keysOf = (text) => readDescription(text).words.map(({ key }) => key);

describe.each([
    [
        'stated',
        [
            'IPA oltre i limiti',
            'rifiuto classificato HP 14',
            'piombo non entro i limiti',
            'stracci sporchi di olio',
            'lead > threshold',
            'diesel soaked granules',
            'this board is not asbestos free',
            'taniche mai bonificate',
            'cromo nei limiti, piombo oltre la soglia',
            // The denial belongs to the adjective, not to the contaminant after it.
            'stracci non riutilizzabili sporchi di olio',
            'terra non vagliata contaminata da gasolio',
            'non-ferrous swarf soaked in oil',
            'terra non vagliata oltre i limiti',
            'contaminated soil asbestos free',
            'meets the criteria for hazardous waste',
        ],
    ],
    [
        'denied',
        [
            'senza amianto',
            'analisi ok',
            'AMIANTO: assente',
            "non c'è catrame",
            'non contiene sostanze pericolose',
            'nessun superamento delle CSC',
            'tracce di idrocarburi sotto soglia',
            'asbestos-free',
            "it doesn't contain any PCBs",
            'tested negative for tar',
            'non-hazardous',
        ],
    ],
    [
        'open',
        [
            'non ancora analizzato',
            'analisi in corso',
            'forse contiene amianto',
            'non si esclude contaminazione',
            'da verificare se pericoloso',
            'contaminata da gasolio, in attesa di analisi',
            'awaiting lab results',
            'safety data sheet missing',
            'may be contaminated',
            'pericoloso o no?',
        ],
    ],
    [
        'silent',
        [
            'terra da scavo',
            'caratterizzazione della frazione fine',
            'cartucce per stampante HP',
            'non-friable asbestos',
            'non-halogenated solvents',
            'bottles with cooking oil',
            'no asbestos, tarry lumps',
        ],
    ],
])('hazard is %s', (stance, texts) => {
    test.each(texts)('%s', (text) => expect(hazardOf(text).stance).toBe(stance));
});

test('a denial runs along a list, and stops at the next statement', () => {
    expect(hazardOf('senza amianto, catrame o PCB').excluded).toEqual(['asbestos', 'tar', 'pcb']);
    expect(hazardOf('senza amianto ma sporco di olio')).toMatchObject({
        stance: 'stated',
        excluded: ['asbestos'],
        mentioned: ['oil'],
    });
});

test('asbestos after a "but" outranks the verdict before it, unless it is denied or under its limit', () => {
    expect(hazardOf('terreno non contaminato ma con frammenti di eternit').stance).toBe('stated');
    expect(hazardOf('tested clean but there are bits of asbestos in it').stance).toBe('stated');
    expect(hazardOf('non pericoloso ma con amianto sotto i limiti').stance).toBe('denied');
    expect(hazardOf('old sheets but with no asbestos').stance).toBe('denied');
});

test.each([
    'terra con IPA nei campioni oltre i limiti',
    'soil under tank above thresholds',
    'terra con metalli nei limiti tranne il piombo',
    'terra con metalli sotto i limiti, IPA sopra',
    'terra, le analisi non sono a posto',
    'soil far from clean',
])('the reassuring word in "%s" clears nothing', (text) => expect(hazardOf(text).stance).toBe('stated'));

test('a phrase is quoted as it was typed', () => {
    expect(hazardOf("stracci sporchi d'olio").quote).toBe("sporchi d'olio");
    expect(hazardOf('terra, piombo 1.250,5 mg/kg').quote).toBe('piombo 1.250,5 mg');
});

test('a denial beside a statement of hazard is contested', () => {
    expect(hazardOf('era non pericoloso, ora risulta HP7').contested).toBe(true);
    expect(hazardOf('non pericoloso').contested).toBe(false);
});

test('a leaching test or a limit for contaminated sites points to a side, and is no verdict', () => {
    expect(hazardOf('test di cessione conforme')).toMatchObject({ stance: 'denied', kind: 'clean' });
    expect(hazardOf('terra oltre le CSC')).toMatchObject({ stance: 'stated', kind: 'present' });
});

test('talk of tests is not read as a description of the waste, and a denied word differs from the plain one', () => {
    expect(keysOf('terra, analisi in corso')).toEqual(['terra']);
    expect(keysOf('lastre senza amianto')).toEqual(['lastr', '!amiant']);
    expect(keysOf('oli non clorurati')).toEqual(['oli', '!clorurat']);
});

test('case, accents, dots in acronyms and quantities make no difference', () => {
    expect(keysOf('3,5 t di R.A.E.E. con UMIDITÀ')).toEqual(keysOf('raee umidita'));
});
