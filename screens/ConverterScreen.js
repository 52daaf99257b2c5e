import { useState } from 'react';
import { ActionButton } from '../components/buttons';
import { Card } from '../components/cards';
import { Announced, Copy, Notice, Page, ResponsibilityNotice } from '../components/common';
import { NumberField, problemText } from '../components/inputs';
import { CONCENTRATION_UNITS, convertConcentration } from '../domain/conversion/concentration';
import { useText } from '../hooks/useText';

const UNTOUCHED = { unit: null, text: '' };

export default function ConverterScreen() {
    const { t, language } = useText();
    const [typed, setTyped] = useState(UNTOUCHED);
    const result = convertConcentration(typed, language);

    return (
        <Page title={t('tools.converter.title')}>
            <Card>
                {CONCENTRATION_UNITS.map(({ id, symbol }) => (
                    <NumberField
                        key={id}
                        label={t(`tools.converter.${id}`)}
                        suffix={symbol}
                        value={id === typed.unit ? typed.text : (result.texts?.[id] ?? '')}
                        error={id === typed.unit ? problemText(t, result, 'tools.refusals') : undefined}
                        onChangeText={(text) => setTyped({ unit: id, text })}
                    />
                ))}
                {result.equation ? (
                    <Announced text={result.equation}>
                        <Copy variant="heading" color="primary" selectable>
                            {result.equation}
                        </Copy>
                    </Announced>
                ) : null}
                {typed.unit ? (
                    <ActionButton
                        variant="secondary"
                        label={t('tools.converter.clear')}
                        onPress={() => setTyped(UNTOUCHED)}
                    />
                ) : (
                    <Copy color="muted">{t('tools.converter.prompt')}</Copy>
                )}
            </Card>
            <Notice>{t('tools.converter.basis')}</Notice>
            <ResponsibilityNotice />
        </Page>
    );
}
