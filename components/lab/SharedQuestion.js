import { useText } from '../../hooks/useText';
import { Notice } from '../common/Notice';
import { BASES, figureText, UNITS } from './wording';

/** Each answer is a label and the changes that it makes to an entry. */
function answersTo(t, language, doubt, entries) {
    if (doubt === 'unit') return UNITS.map((unit) => [unit, () => ({ unit })]);
    if (doubt === 'basis') return BASES.map((basis) => [t(`lab.bases.${basis}`), () => ({ basis })]);
    const leaveAll = [t('lab.leaveAll'), () => ({ status: 'left' })];
    if (doubt === 'aside' || doubt === 'unread') return [leaveAll];
    if (doubt === 'otherReport') return [leaveAll, [t('lab.sameSample'), () => ({})]];

    // Rows with another number of figures have empty cells, so the same place may be another column.
    const countOf = (example) => entries.filter(({ choices }) => choices.length === example.choices.length).length;
    const example = entries.slice(0, 20).reduce((best, entry) => (countOf(entry) > countOf(best) ? entry : best));
    const headings = example.choices.map(({ heading }) => heading);
    if (doubt === 'sample' && new Set(headings.filter(Boolean)).size === headings.length) {
        // A short figure may stand clear of its heading, and is then known by its place.
        const isInPlace = (choices) =>
            choices.length === headings.length &&
            choices.every(({ heading }, at) => !heading || heading === headings[at]);
        return headings.map((wanted, at) => [
            wanted,
            ({ choices }) => (isInPlace(choices) ? choices[at] : choices.find(({ heading }) => heading === wanted)),
        ]);
    }
    return example.choices.map((choice, at) => [
        t('lab.choice', { place: at + 1, name: example.name, figure: figureText(t, language, choice) }),
        ({ choices }) => choices.length === example.choices.length && choices[at],
    ]);
}

/** One question for all the lines that have the same doubt. */
export const SharedQuestion = ({ doubt, entries, onAnswer }) => {
    const { t, language } = useText();
    const actions = answersTo(t, language, doubt, entries).map(([label, changesFor]) => ({
        label,
        onPress: () => onAnswer(changesFor),
    }));
    return <Notice tone="warning" title={t(`lab.shared.${doubt}`, { lines: entries.length })} actions={actions} />;
};
