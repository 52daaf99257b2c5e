import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCaseStore } from '../../contexts/CasesContext';
import { useCaseFault } from '../../contexts/useCaseFault';
import { answeringChange, awaitsAnswer, formerNames, staleFields, staleGroups } from '../../domain/cases/dependents';
import { answerText } from '../../domain/cases/values';
import { displayCode } from '../../domain/catalogue/entries';
import { useCaseIds, useCaseValue } from '../../hooks/useCase';
import { useText } from '../../hooks/useText';
import { editDroppingFiles } from '../../services/caseFiles';
import { radii, space, tones } from '../../utils/tokens';
import { ActionButton } from '../buttons';
import { Column, Copy, Row } from '../common';
import { CheckField } from '../inputs';

const MAX_SUMMARY_LENGTH = 120;

const shortened = (text) => (text.length > MAX_SUMMARY_LENGTH ? `${text.slice(0, MAX_SUMMARY_LENGTH)}…` : text);

const Question = ({ subject, caseIds }) => {
    const { t, language } = useText();
    const store = useCaseStore();
    const reportAs = useCaseFault();
    const [kept, setKept] = useState([]);
    const before = useCaseValue(caseIds[0], (wasteCase) => formerNames(wasteCase, subject).join(' · '));

    // What each group holds, in any of the cases. Compared by its words, so that typing the name redraws nothing here.
    const summaries = useCaseValue(caseIds[0], () => {
        const cases = caseIds.map(store.get).filter(Boolean);
        const textsOf = (wasteCase, group) =>
            staleFields(wasteCase, subject, group).map((field) => answerText(wasteCase, field, language));
        const summaryOf = (group) =>
            [...new Set(cases.flatMap((one) => textsOf(one, group)))].filter(Boolean).join(' · ');
        const groups = cases.flatMap((wasteCase) => staleGroups(wasteCase, subject));
        return Object.fromEntries(groups.map((group) => [group, shortened(summaryOf(group))]));
    });
    if (!summaries || !before) return null;

    const cleared = Object.keys(summaries).filter((group) => !kept.includes(group));
    function answer(groups) {
        const changes = (draft) => answeringChange(draft, subject, groups);
        Promise.all(caseIds.map((id) => editDroppingFiles(store, id, changes))).catch(reportAs('cache'));
    }

    return (
        <Column gap="sm" style={styles.question}>
            <Copy variant="strong" color="warning">
                {t('cases.change.title', {
                    before: subject === 'code' ? displayCode(before) : shortened(before.trim()),
                })}
            </Copy>
            {Object.entries(summaries).map(([group, summary]) => (
                <CheckField
                    key={group}
                    label={t(`cases.change.groups.${group}`)}
                    hint={summary}
                    value={cleared.includes(group)}
                    onChange={(isCleared) =>
                        setKept(isCleared ? kept.filter((one) => one !== group) : [...kept, group])
                    }
                />
            ))}
            <Row wrap>
                <ActionButton
                    compact
                    variant="secondary"
                    label={t('cases.change.clear')}
                    onPress={() => answer(cleared)}
                />
                <ActionButton compact variant="plain" label={t('cases.change.keep')} onPress={() => answer([])} />
            </Row>
        </Column>
    );
};

/** After a change of `subject`, one of `SUBJECTS`, asks what becomes of the answers given for the previous one. */
export const ChangeQuestion = ({ subject, draft }) => {
    const caseIds = useCaseIds(draft.caseIds, (wasteCase) => awaitsAnswer(wasteCase, subject));
    return caseIds.length > 0 && <Question subject={subject} caseIds={caseIds} />;
};

const styles = StyleSheet.create({
    question: { padding: space.md, borderRadius: radii.md, backgroundColor: tones.warning.fill },
});
