import { useText } from '../../hooks/useText';
import { Fold } from '../cards';
import { Column, Copy, Fact } from '../common';

const CONDITIONS = ['intro', 'impact', 'permit', 'techniques'];
const DILUTION_TOPICS = ['why', 'mirror', 'penalties'];

/** The three conditions and the dilution ban. Each opens by itself when the `result` turns on it. */
export const MixingRules = ({ result }) => {
    const { t } = useText();
    const notes = result?.notes ?? [];
    return (
        <Column gap="sm">
            <Fold
                icon="list-outline"
                title={t('mixing.conditions.title')}
                reveal={result?.outcome === 'authorisation' || notes.includes('usedOilException')}
            >
                {CONDITIONS.map((condition) => (
                    <Copy key={condition}>{t(`mixing.conditions.${condition}`)}</Copy>
                ))}
            </Fold>
            <Fold
                icon="water-outline"
                title={t('mixing.dilution.title')}
                reveal={result?.reason === 'hazardousWithNonHazardous'}
            >
                {DILUTION_TOPICS.map((topic) => (
                    <Fact key={topic} label={t(`mixing.dilution.${topic}.title`)}>
                        {t(`mixing.dilution.${topic}.text`)}
                    </Fact>
                ))}
            </Fold>
        </Column>
    );
};
