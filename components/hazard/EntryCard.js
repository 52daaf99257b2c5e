import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
    isBelowLimit,
    readConcentration,
    splitUnit,
    toggleBelowLimit,
    UNIT_SYMBOLS,
} from '../../domain/hazard/concentration';
import { storedAmount } from '../../domain/hazard/measure';
import { classificationText, exactNumber, mgKgText } from '../../domain/hazard/wording';
import { useText } from '../../hooks/useText';
import { colors, sizes, space } from '../../utils/tokens';
import { IconAction, Touchable } from '../buttons';
import { Card } from '../cards';
import { Column, Copy, Glyph, Row } from '../common';
import { CheckField, problemText } from '../inputs';
import { TextBox } from '../inputs/TextField';

const Caption = (props) => <Copy variant="caption" color="muted" {...props} />;

const ElementChoice = ({ row, mgKg, onChange }) => {
    const { t, language } = useText();
    const { symbol, factor } = row.substance.element;
    if (factor === 1) return <Caption>{t('hazard.entry.elementOnly', { symbol })}</Caption>;

    const compound = mgKg ? ` = ${mgKgText(storedAmount(mgKg), language)}` : '';
    return (
        <CheckField
            label={t('hazard.entry.isElement', { symbol })}
            hint={
                row.asElement
                    ? t('hazard.entry.factor', { factor: exactNumber(factor, language) }) + compound
                    : t('hazard.entry.isCompound')
            }
            value={row.asElement}
            onChange={(asElement) => onChange({ asElement })}
        />
    );
};

/** One laboratory result. Memoised, so that typing in a long report redraws one card. */
export const EntryCard = memo(function EntryCard({ row, nextId, insist, onChange, onRemove, onEdit, onInput, onNext }) {
    const { t, language } = useText();
    const [wasLeft, setLeft] = useState(false);
    const { substance, text, unit } = row;
    const name = substance.name[language];
    const reading = readConcentration(row);
    // A row that was just added is not yet wrong.
    const error =
        reading.error === 'empty' && !insist && !wasLeft ? undefined : problemText(t, reading, 'hazard.errors');
    const isBelow = isBelowLimit(text);
    const change = (fields) => onChange(substance.id, fields);

    const belowKey = (
        <Touchable
            role="checkbox"
            aria-checked={isBelow}
            aria-label={t('hazard.entry.below', { name })}
            onPress={() => change({ text: toggleBelowLimit(text) })}
            style={[styles.key, isBelow && styles.keyDown]}
        >
            <Copy variant="heading" color={isBelow ? 'onPrimary' : 'primary'}>
                {isBelow ? '<' : '='}
            </Copy>
        </Touchable>
    );
    const unitKey = (
        <Touchable
            aria-label={t('hazard.entry.unit', { name, unit: UNIT_SYMBOLS[unit] })}
            onPress={() => change({ unit: unit === 'mgKg' ? 'percent' : 'mgKg' })}
            style={[styles.key, styles.unitKey]}
        >
            <Copy variant="strong" color="primary">
                {UNIT_SYMBOLS[unit]}
            </Copy>
            <Glyph name="swap-vertical" size={16} />
        </Touchable>
    );

    return (
        <Card style={styles.card}>
            <Row gap="xs">
                <Column grow>
                    <Copy variant="strong">{name}</Copy>
                </Column>
                <IconAction
                    icon="create-outline"
                    label={t(substance.custom ? 'hazard.custom.edit' : 'hazard.custom.copy', { name })}
                    onPress={() => onEdit(substance)}
                />
                <IconAction
                    icon="close"
                    color="muted"
                    label={t('hazard.remove', { name })}
                    onPress={() => onRemove(substance.id)}
                />
            </Row>
            <TextBox
                ref={(input) => onInput(substance.id, input)}
                label={t('hazard.entry.concentrationOf', { name })}
                placeholder={t('hazard.entry.concentration')}
                inputMode="decimal"
                autoCorrect={false}
                enterKeyHint={nextId ? 'next' : 'done'}
                invalid={Boolean(error)}
                value={text}
                onChangeText={(typed) => change(splitUnit(typed, unit))}
                onBlur={() => setLeft(true)}
                onSubmitEditing={() => onNext(nextId)}
                leading={belowKey}
                trailing={unitKey}
            />
            {error ? (
                <Caption color="danger" role="alert">
                    {error}
                </Caption>
            ) : null}
            {substance.element && <ElementChoice row={row} mgKg={reading.mgKg} onChange={change} />}
            {substance.advice && <Caption color="warning">{substance.advice[language]}</Caption>}
            <Caption>{classificationText(substance, language)}</Caption>
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingTop: space.xs },
    key: {
        minWidth: sizes.touch,
        alignSelf: 'stretch',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.tint,
    },
    keyDown: { backgroundColor: colors.primary },
    unitKey: { gap: space.xs, paddingHorizontal: space.md },
});
