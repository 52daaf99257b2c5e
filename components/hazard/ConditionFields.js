import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { readCondition } from '../../domain/hazard/draft';
import { isTyped } from '../../domain/hazard/edits';
import { mayBeFluid } from '../../domain/hazard/engine';
import { PHYSICAL_STATES } from '../../domain/physicalStates';
import { useDraftValue } from '../../hooks/useHazardWork';
import { useText } from '../../hooks/useText';
import { Fold } from '../cards';
import { Row } from '../common';
import { ChoiceField, NumberField, problemText } from '../inputs';

const ConditionField = ({ work, name, ...props }) => {
    const { t, language } = useText();
    const text = useDraftValue(work, (draft) => draft[name]);
    return (
        <NumberField
            label={t(`hazard.conditions.${name}`)}
            value={text}
            error={problemText(t, readCondition(name, text, language), 'hazard.errors')}
            onChangeText={(typed) => work.type.set({ [name]: typed })}
            {...props}
        />
    );
};

/** What is known about the waste as a whole. It opens by itself while the outcome is `waiting` for one of its fields. */
export const ConditionFields = memo(function ConditionFields({ work, physicalState, dryMatter, ph, isWaiting }) {
    const { t } = useText();
    const summary = [
        physicalState ? t(`common.states.${physicalState}`) : t('hazard.conditions.noState'),
        dryMatter ? `${t('hazard.conditions.dryMatter')} ${dryMatter} %` : t('hazard.conditions.noDryMatter'),
        ph && `pH ${ph}`,
    ];
    return (
        <Fold
            icon="cube-outline"
            title={t('hazard.sections.waste')}
            subtitle={summary.filter(Boolean).join(' · ')}
            reveal={isWaiting}
        >
            <ChoiceField
                clearable
                label={t('hazard.conditions.state')}
                options={PHYSICAL_STATES.map((state) => ({ value: state, label: t(`common.states.${state}`) }))}
                value={physicalState}
                onChange={(state) => work.edit.set({ physicalState: state })}
            />
            <Row style={styles.fields}>
                <ConditionField work={work} name="dryMatter" suffix="%" grow />
                <ConditionField work={work} name="ph" grow />
            </Row>
            {mayBeFluid(physicalState) && <ConditionField work={work} name="viscosity" suffix="mm²/s" />}
        </Fold>
    );
});

/** One choice for all the rows that are typed by hand, since a report gives most results on one basis. */
export const TypedBasisField = memo(function TypedBasisField({ work }) {
    const { t } = useText();
    const bases = useDraftValue(work, ({ rows }) => [...new Set(rows.filter(isTyped).map(({ basis }) => basis))]);
    if (bases.length === 0) return null;
    return (
        <ChoiceField
            label={t('hazard.row.typedBasis')}
            hint={t('hazard.row.hint')}
            options={['asReceived', 'dry'].map((basis) => ({ value: basis, label: t(`hazard.row.bases.${basis}`) }))}
            value={bases.length === 1 ? bases[0] : null}
            onChange={work.edit.setTypedBasis}
        />
    );
});

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });
