import { substanceById } from '../../../domain/hazard/library.js';
import { summary } from './reports.js';

const CLEAR = '- / - / -';
const as = (text, id) => [text, { substance: substanceById(id) }];
const triggered = (results) => summary(results).split(' / ')[0];

// The element, where its default compound first triggers, that property, and where the cautious compound first does.
test.each([
    ['As', 758, 'HP7', 528],
    ['Sb', 8355, 'HP7', 8355],
    ['Ba', 225000, 'HP6', 32982],
    ['Be', 361, 'HP7', 113],
    ['B', 932, 'HP10', 525],
    ['Cd', 876, 'HP7', 540],
    ['Co', 1967, 'HP14', 1000],
    ['Cr VI', 449, 'HP7', 322],
    ['Cu', 1997, 'HP14', 637],
    ['Hg', 2500, 'HP6 HP14', 1848],
    ['Mn', 142226, 'HP6', 9098],
    ['Mo', 6667, 'HP7', 6667],
    ['Ni', 786, 'HP7', 380],
    ['Pb', 2500, 'HP14', 2500],
    ['Se', 1780, 'HP14', 1142],
    ['Sn', 22780, 'HP8', 22780],
    ['Te', 2399, 'HP10', 2399],
    ['Tl', 2239, 'HP6', 2025],
    ['V', 561, 'HP7', 561],
    ['Zn', 2009, 'HP14', 1013],
    ['Ag', 2500, 'HP14', 1588],
    ['F', 11446, 'HP6', 11446],
])('%s is hazardous from %d mg/kg (%s), and no longer clear from %d', (element, from, hps, cautiousFrom) => {
    expect([from - 1, from].map((mgKg) => triggered({ [element]: `${mgKg}` }))).toEqual(['-', hps]);
    expect(summary({ [element]: `${cautiousFrom - 1}` })).toBe(CLEAR);
    expect(summary({ [element]: `${cautiousFrom}` })).not.toBe(CLEAR);
});

test.each([
    [{ Zinco: '1500' }, '- / HP14 / compound'],
    [{ Zinco: as('1500', 'zinc-oxide') }, CLEAR],
    [{ Zinco: as('1500', 'zinc-sulphate') }, 'HP14 / - / -'],
    [{ Zinco: '1100', Rame: '1000' }, 'HP14 / - / -'],
    [{ 'zinc-oxide': '2100' }, CLEAR],
    [{ Zinco: '1100', 'zinc-oxide': '1369,5' }, CLEAR],
    [{ Zinco: '2100', 'zinc-oxide': '900' }, 'HP14 / - / -'],
    [{ Zinco: '1000', 'Zinco (Zn)': '1010' }, CLEAR],
    [{ Argento: '10', Selenio: '10' }, CLEAR],
    [{ 'Cr VI': as('1', 'chromium-trioxide') }, '- / HP2 / test'],
    [{ 'Cr III': '500000' }, CLEAR],
    [{ Cromo: '5000', 'Cromo VI': '10' }, CLEAR],
    [{ Cromo: '5000', 'Cromo VI': '<1' }, CLEAR],
    [{ Cromo: '321' }, CLEAR],
    [{ Cromo: '322' }, '- / HP7 HP11 / chromium'],
    [{ Cromo: '90000' }, expect.stringMatching(/^- \/ .* \/ chromium$/)],
    [{ Cromo: as('5000', 'chromium-iii-oxide') }, CLEAR],
    [{ Cromo: '100', 'Cromo VI': '500' }, 'HP7 / HP11 / compound'],
    [{ 'Cromo VI': '250', Piombo: '1100' }, CLEAR],
    [{ 'Cromo VI': '251', Piombo: '1100' }, '- / HP7 / chromate'],
    [{ 'Cromo VI': '251', Piombo: '999' }, CLEAR],
    [{ Cromo: '204', Bario: '600' }, CLEAR],
    [{ Cromo: '206', Bario: '600' }, '- / HP7 / chromium'],
    [{ Alluminio: '400000', Ferro: '500000', Calcio: '300000', Sodio: '9000' }, CLEAR],
    [{ Sodio: as('5748', 'sodium-hydroxide') }, 'HP4 / - / -'],
    [{ Calcio: as('54084', 'calcium-hydroxide') }, 'HP4 / - / -'],
    [{ Calcio: as('71480', 'calcium-oxide') }, 'HP4 / - / -'],
    [{ Potassio: as('6969', 'potassium-hydroxide') }, 'HP4 / - / -'],
    [{ Alluminio: as('10118', 'aluminium-chloride') }, 'HP8 / - / -'],
    [{ Ferro: as('73530', 'iron-ii-sulphate') }, 'HP4 / - / -'],
    [{ Alluminio: as('1000', 'aluminium-powder') }, '- / HP3 / test'],
])('case %# gives its verdict', (results, expected) => {
    expect(summary(results)).toEqual(expected);
});
