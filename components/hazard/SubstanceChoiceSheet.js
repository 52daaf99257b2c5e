import { useState } from 'react';
import { exactNumber } from '../../domain/hazard/wording';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { RowCard } from '../cards';
import { Copy } from '../common';
import { BottomSheet } from '../modals';
import { DetailRow } from './DetailRow';
import { ReasonChoices } from './ReasonChoices';

/**
 * Asks what a result stands for, then why. Each of `options` is `{ substance, label? }`.
 * `reset`, `{ label, onPress }`, goes back to what the app assumes.
 */
export const SubstanceChoiceSheet = ({ title, options, reset, onChoose, onClose }) => {
    const { t, language } = useText();
    const [chosen, setChosen] = useState(null);
    const labelOf = ({ substance, label }) => label ?? substance.name[language];
    const detailOf = ({ element, classification }) =>
        [
            element && `× ${exactNumber(element.factor, language)}`,
            classification.map(({ h }) => h).join(' ') || t('hazard.row.noClasses'),
        ]
            .filter(Boolean)
            .join(' · ');

    return (
        <BottomSheet visible title={title} onClose={onClose}>
            {chosen ? (
                <>
                    <Copy variant="strong">{labelOf(chosen)}</Copy>
                    <ReasonChoices
                        subject={{ kind: 'choice' }}
                        onPick={(reason) => onChoose(chosen.substance, reason)}
                    />
                </>
            ) : (
                <>
                    <RowCard>
                        {options.map((option) => (
                            <DetailRow
                                key={option.substance?.id ?? option.label}
                                title={labelOf(option)}
                                detail={option.substance && detailOf(option.substance)}
                                onPress={() => setChosen(option)}
                            />
                        ))}
                    </RowCard>
                    {reset && <ActionButton variant="secondary" {...reset} />}
                </>
            )}
        </BottomSheet>
    );
};
