import { useState } from 'react';
import { describeAssessment } from '../../domain/hazard/describe';
import { HP_OPTIONS } from '../../domain/hazard/properties';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { Copy } from '../common';
import { ChoiceField } from '../inputs';
import { BottomSheet } from '../modals';
import { ReasonChoices } from './ReasonChoices';
import { workingOf } from './ResultRow';

/** One property's working, and the test or judgement that overrides it. With no `hp`, it first asks which. */
export const ResultSheet = ({ work, assessment, hp: openedHp, onClose }) => {
    const { t, language } = useText();
    const [hp, setHp] = useState(openedHp);
    const [found, setFound] = useState(null);
    const result = assessment && describeAssessment(assessment, language).results.find((one) => one.hp === hp);
    const judge = (...judgement) => {
        work.edit.judge(hp, ...judgement);
        onClose();
    };

    return (
        <BottomSheet
            visible
            title={hp ? `${hp} ${t(`hazard.names.${hp}`)}` : t('hazard.tests.record')}
            onClose={onClose}
        >
            {!openedHp && (
                <ChoiceField label={t('hazard.sections.properties')} options={HP_OPTIONS} value={hp} onChange={setHp} />
            )}
            {result && <Copy variant="strong">{result.outcomeLabel}</Copy>}
            {result && <Copy variant="caption">{workingOf(t, result)}</Copy>}
            {hp in work.getState().draft.testResults && (
                <ActionButton variant="secondary" label={t('hazard.tests.undo')} onPress={() => judge(null)} />
            )}
            {hp && (
                <ChoiceField
                    label={t('hazard.tests.of', { hp })}
                    hint={t('hazard.tests.hint')}
                    options={[
                        { value: true, label: t('hazard.tests.yes') },
                        { value: false, label: t('hazard.tests.no') },
                    ]}
                    value={found}
                    onChange={setFound}
                />
            )}
            {found !== null && (
                <ReasonChoices
                    subject={{ kind: hp === 'HP15' && !found ? 'HP15' : 'judgement' }}
                    onPick={(reason) => judge(found, reason)}
                />
            )}
        </BottomSheet>
    );
};
