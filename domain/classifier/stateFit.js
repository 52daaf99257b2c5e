import { ownWording } from './wording.js';

// The first pattern that matches an entry's English designation gives its form.
const FORMS = [
    { named: /\b(?:sludges?|muds?)\b|filter cakes/, typical: ['sludge'], possible: ['viscous', 'liquid', 'solid'] },
    { named: /^gases|^chlorofluorocarbons/, typical: ['gas'], possible: ['liquid', 'solid'] },
    { named: /^solid (?:combustible )?wastes/, typical: [], possible: ['solid', 'powder'] },
    { named: /\b(?:dusts?|ash|powders?|powdery|particulates)\b/, typical: ['powder'], possible: ['solid'] },
    {
        named: /\b(?:aqueous|liquids?|liquors?|oils|emulsions|solvents|(?<!-)acids?(?! tars)|fluids|leachate|petrol|diesel|oily water)\b(?!-)/,
        typical: ['liquid'],
        possible: ['viscous', 'sludge'],
    },
];
const SOLID_CHAPTERS = ['15', '17'];
const SOLID = { typical: [], possible: ['solid', 'powder', 'sludge'] };

/** 1 if the entry's designation names this physical state, -1 if it rules the state out, else 0. */
export function stateFit(entry, state) {
    // Only the head of the designation names the waste: "wastes from…", "…containing oil" name other things.
    const [head] = ownWording(entry.description.en).split(
        / (?:from|containing|contaminated|without|with) |\(|,? contain/,
    );
    const form = SOLID_CHAPTERS.includes(entry.chapter) ? SOLID : FORMS.find(({ named }) => named.test(head));
    if (!form) return 0;
    if (form.typical.includes(state)) return 1;
    return form.possible.includes(state) ? 0 : -1;
}
