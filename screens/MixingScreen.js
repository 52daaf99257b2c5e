import { useState } from 'react';
import { ActionButton } from '../components/buttons';
import { Fold } from '../components/cards';
import { CodeField } from '../components/catalogue';
import { Notice, Page, ResponsibilityNotice } from '../components/common';
import { ChoiceField } from '../components/inputs';
import { MixingOutcome, MixingRules } from '../components/mixing';
import { findEntry } from '../domain/catalogue/entries';
import { HP_OPTIONS } from '../domain/hazard/properties';
import { checkMixing, dependsOnHps } from '../domain/mixing/check';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';

const SIDES = ['first', 'second'];
const NO_WASTE = { entry: null, hps: [] };

export default function MixingScreen() {
    const { t } = useText();
    const open = useOpen();
    const [wastes, setWastes] = useState({ first: NO_WASTE, second: NO_WASTE });
    const { first, second } = wastes;
    const result = first.entry && second.entry ? checkMixing(first, second) : null;

    const change = (side, fields) => setWastes((held) => ({ ...held, [side]: { ...held[side], ...fields } }));
    // The HPs were those of the previous waste.
    const pickCode = (side, code) =>
        code !== wastes[side].entry?.code && change(side, { entry: findEntry(code), hps: [] });

    return (
        <Page title={t('mixing.title')} subtitle={t('mixing.subtitle')}>
            {SIDES.map((side) => (
                <CodeField
                    key={side}
                    label={t(`mixing.${side}`)}
                    value={wastes[side].entry?.code ?? null}
                    onChange={(code) => pickCode(side, code)}
                />
            ))}
            {result && dependsOnHps(result) && (
                <Fold
                    icon="flask-outline"
                    title={t('mixing.giveHps')}
                    subtitle={SIDES.map((side) => wastes[side].hps.join(', ') || '?').join(' / ')}
                >
                    {SIDES.map((side) => (
                        <ChoiceField
                            key={side}
                            multiple
                            label={t(`mixing.hpsOf.${side}`)}
                            options={HP_OPTIONS}
                            value={wastes[side].hps}
                            onChange={(hps) => change(side, { hps })}
                        />
                    ))}
                </Fold>
            )}
            {result ? <MixingOutcome result={result} /> : <Notice>{t('mixing.empty')}</Notice>}
            <MixingRules result={result} />
            <ActionButton
                variant="plain"
                icon="library-outline"
                label={t('mixing.readLaw')}
                onPress={() => open('LawDetail', { lawId: 'dlgs-152-2006', article: '187' })}
            />
            <ResponsibilityNotice />
        </Page>
    );
}
