import { mayBeFluid } from '../../domain/hazard/engine';
import { HP_CODES, HP_OPTIONS } from '../../domain/hazard/properties';
import { PHYSICAL_STATES } from '../../domain/physicalStates';
import { useText } from '../../hooks/useText';
import { Fold } from '../cards';
import { Copy, Section } from '../common';
import { ChoiceField, NumberField, problemText } from '../inputs';

const TestedHps = ({ found, testResults, onTest }) => {
    const { t } = useText();
    const chosen = HP_CODES.filter((hp) => testResults[hp] === found);
    const change = (next) => {
        const tapped = HP_CODES.find((hp) => chosen.includes(hp) !== next.includes(hp));
        onTest(tapped, next.includes(tapped) ? found : null);
    };
    return (
        <ChoiceField
            multiple
            label={t(found ? 'hazard.tests.present' : 'hazard.tests.absent')}
            options={HP_OPTIONS}
            value={chosen}
            onChange={change}
        />
    );
};

/** What is known about the waste as a whole: its state, pH, viscosity and test results. */
export const ConditionFields = ({ draft, reading, edit }) => {
    const { t } = useText();
    const tested = HP_CODES.filter((hp) => hp in draft.testResults);
    const numberProps = (name) => ({
        label: t(`hazard.conditions.${name}`),
        value: draft[name],
        error: problemText(t, reading[name], 'hazard.errors'),
        onChangeText: (text) => edit.set({ [name]: text }),
    });

    return (
        <Section title={t('hazard.sections.waste')}>
            <ChoiceField
                clearable
                label={t('hazard.conditions.state')}
                options={PHYSICAL_STATES.map((state) => ({ value: state, label: t(`common.states.${state}`) }))}
                value={draft.physicalState}
                onChange={(physicalState) => edit.set({ physicalState })}
            />
            <Fold
                icon="speedometer-outline"
                title={t('hazard.conditions.title')}
                subtitle={t('hazard.optional')}
                reveal={
                    draft.ph !== '' ||
                    draft.viscosity !== '' ||
                    reading.assessment?.results.some(({ reason }) => reason === 'viscosityUnknown') === true
                }
            >
                <NumberField {...numberProps('ph')} />
                {mayBeFluid(draft.physicalState) && <NumberField {...numberProps('viscosity')} suffix="mm²/s" />}
            </Fold>
            <Fold
                icon="flask-outline"
                title={t('hazard.tests.title')}
                subtitle={tested.join(', ') || t('hazard.optional')}
            >
                <Copy variant="caption" color="muted">
                    {t('hazard.tests.hint')}
                </Copy>
                <TestedHps found testResults={draft.testResults} onTest={edit.test} />
                <TestedHps found={false} testResults={draft.testResults} onTest={edit.test} />
            </Fold>
        </Section>
    );
};
