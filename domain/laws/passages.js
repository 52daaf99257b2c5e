import { placeOf } from './citations.js';
import { allTerms } from './glossary.js';
import { allActs, keyPointsOf } from './library.js';

const keyPointPassage = (act, point, position) => ({
    place: placeOf({ lawId: act.id, ...point }),
    title: point.title,
    text: point.text,
    asOf: point.asOf,
    phrasings: [
        point.title.it,
        point.title.en,
        ...point.asked.it.split('; '),
        ...point.asked.en.split('; '),
        // A question that only names an act is answered from its first point.
        ...(position === 0 ? [act.name.it, act.name.en] : []),
    ],
    context: `${act.name.it} ${act.title.it} ${act.title.en}`,
    // A directive is quoted after the Italian act that transposes it.
    isSecondary: act.status === 'repealed' || !act.textConsulted || act.id.startsWith('dir-'),
});

const definitionPassage = ({ term, definition, source, aliases }) => ({
    place: placeOf(source),
    title: term,
    text: definition,
    phrasings: [term.it, term.en, ...(aliases ? [aliases] : [])].map((name) => `definizione ${name}`),
    context: '',
    isDefinition: true,
});

/** All that the assistant may quote. `phrasings` are the ways in which people ask for a passage. */
export const allPassages = () => [
    ...allActs().flatMap((act) => keyPointsOf(act.id).map((point, position) => keyPointPassage(act, point, position))),
    ...allTerms().map(definitionPassage),
];
