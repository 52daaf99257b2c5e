import { ownWording } from './wording.js';

const FORMS = [
    {
        designated: /\bsludge|\bmuds?\b|filter cakes/,
        typical: ['sludge'],
        possible: ['viscous', 'liquid', 'solid'],
    },
    {
        designated: /gases in pressure|chlorofluorocarbons, HCFC, HFC$/,
        typical: ['gas'],
        possible: ['liquid', 'solid'],
    },
    { designated: /^solid (?!salts)/, typical: ['solid', 'powder'], possible: ['sludge'] },
    {
        designated:
            /^(?!.*(?:containing|contaminated|without|treatment)).*\b(?:aqueous|liquids?|liquors?|solutions|oils|emulsions|solvents|acids?|fluids|water|leachate|petrol)\b|^aqueous|^liquid|^landfill leachate/,
        typical: ['liquid'],
        possible: ['viscous', 'sludge'],
    },
    { designated: /\b(?:dusts?|ash|powder|particulates)\b/, typical: ['powder'], possible: ['solid'] },
];
const SOLID_CHAPTERS = ['15', '17'];
const SOLIDS = { typical: [], possible: ['solid', 'powder'] };

/** 1 if the entry's designation names this physical state, -1 if it rules the state out, else 0. */
export function stateFit(entry, state) {
    const wording = ownWording(entry.description.en);
    const named = FORMS.find(({ designated }) => designated.test(wording));
    const form = named ?? (SOLID_CHAPTERS.includes(entry.chapter) ? SOLIDS : null);
    if (!form) return 0;
    if (form.typical.includes(state)) return 1;
    return form.possible.includes(state) ? 0 : -1;
}
