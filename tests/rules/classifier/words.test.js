import { ENTRIES_IN_FORCE } from '../../../domain/catalogue/entries';
import { openDesignations } from '../../../domain/classifier/designations';
import { joinItems } from '../../../domain/classifier/listItems';
import { keysOf, NEGATED } from '../../../domain/classifier/terms';
import { tokenise } from '../../../domain/classifier/tokens';
import { stem } from '../../../domain/stem';
import { indexDesignations } from '../../../training/namer/designations';

test.each([
    ['pannelli senza amianto né piombo', ['amianto', 'piombo']],
    ['switches without mercury or cadmium, copper contacts', ['mercury', 'cadmium']],
    ['lastre senza vernice o con amianto', ['vernice']],
    ['terra non analizzata o contaminata', ['analizzata']],
])('"%s" denies %j', (text, denied) => {
    expect(keysOf(text).filter((key) => key.startsWith(NEGATED))).toEqual(denied.map((word) => NEGATED + stem(word)));
});

describe('a word against the list’s wording', () => {
    const labels = ENTRIES_IN_FORCE.map(({ code }) => code);
    const lexicon = new Map(['zinc', 'spelter'].map((key) => [key, new Set(['zinc'])]));
    const matchesOf = openDesignations(indexDesignations(labels, lexicon), labels.length);
    const match = (key, code) => matchesOf(key).get(labels.indexOf(code)) ?? 0;

    test('matches an entry through its heading', () => {
        expect(match('zinc', '100501')).toBeGreaterThan(0);
        expect(match('zinc', '100202')).toBe(0);
    });

    test('counts half through a concept alone', () => {
        expect(match('spelter', '170404')).toBeCloseTo(match('zinc', '170404') / 2);
    });

    test('does not match an entry that denies it', () => {
        expect(match('clorurat', '130204')).toBeGreaterThan(0);
        expect(match('clorurat', '130205')).toBe(0);
    });

    test('matches nothing if the list lacks it', () => expect(matchesOf('constructor').size).toBe(0));
});

test('items of one waste are joined across an "and", but not across a comma', () => {
    const tokens = tokenise('sfalci e ramaglie, foglie');
    const items = [0, 2, 4].map((at) => [tokens[at]]);
    expect(joinItems(tokens, items, () => true)).toEqual([tokens.slice(0, 3), [tokens[4]]]);
    expect(joinItems(tokens, items, () => false)).toEqual(items);
});
