import { memo, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { rowCaption, rowName, unitText } from '../../domain/hazard/describeRows';
import {
    awaitsDecimals,
    fieldsFromText,
    isBelowLimit,
    isBlank,
    readRow,
    toggleBelowLimit,
} from '../../domain/hazard/rows';
import { useDraftValue } from '../../hooks/useHazardWork';
import { useText } from '../../hooks/useText';
import { colors, fonts, radii, sizes, space } from '../../utils/tokens';
import { Touchable } from '../buttons';
import { Copy } from '../common';
import { problemText } from '../inputs';

const NameCell = memo(function NameCell({ id, name, caption, grounds, isTriggered, onOpen }) {
    const { t } = useText();
    return (
        <Touchable aria-label={t('hazard.row.details', { name })} onPress={() => onOpen(id)} style={styles.name}>
            <Copy variant="label">{name}</Copy>
            <Copy variant="caption" color="muted" numberOfLines={2}>
                {grounds ? (
                    <Copy variant="label" color={isTriggered ? 'danger' : 'warning'}>
                        {`${grounds}${isTriggered ? '' : '?'} `}
                    </Copy>
                ) : null}
                {caption}
            </Copy>
        </Touchable>
    );
});

/** One laboratory result. It follows its own row of the draft, so a keystroke redraws nothing else. */
export const TableRow = memo(function TableRow({ work, id, nextId, grounds, isTriggered, inputs, onOpen }) {
    const { t, language } = useText();
    const [isFocused, setFocused] = useState(false);
    const row = useDraftValue(work, ({ rows }) => rows.find((one) => one.id === id));
    if (!row) return null;

    const name = rowName(row, language);
    const caption = [unitText(row, language), rowCaption(row, language)].filter(Boolean).join(' · ');
    const isBelow = isBelowLimit(row.text);
    const reading = readRow(row, language);
    // A blank row is an analysis that was not made, and "<" or "0," is still being typed.
    const isUnfinished = isBlank(row) || (isFocused && (reading.error === 'empty' || awaitsDecimals(row)));
    const error = isUnfinished ? undefined : problemText(t, reading, 'hazard.errors');

    function toggleSign() {
        work.type.changeRow(id, { text: toggleBelowLimit(row.text) });
        if (reading.error === 'empty') inputs.get(id).focus();
    }

    return (
        <View style={styles.row}>
            <View style={styles.cells}>
                <NameCell {...{ id, name, caption, grounds, isTriggered, onOpen }} />
                <Touchable
                    role="checkbox"
                    aria-checked={isBelow}
                    aria-label={t('hazard.row.below', { name })}
                    onPress={toggleSign}
                    style={styles.sign}
                >
                    <Copy variant="heading" color={isBelow ? 'primary' : 'muted'}>
                        {isBelow ? '<' : '='}
                    </Copy>
                </Touchable>
                <TextInput
                    ref={(input) => void inputs.set(id, input)}
                    aria-label={t('hazard.row.concentrationOf', { name })}
                    aria-invalid={Boolean(error)}
                    accessibilityHint={error ?? unitText(row, language)}
                    inputMode="decimal"
                    autoComplete="off"
                    autoCorrect={false}
                    enterKeyHint={nextId ? 'next' : 'done'}
                    inputAccessoryViewButtonLabel={t(nextId ? 'common.next' : 'common.done')}
                    value={row.text}
                    onChangeText={(text) => work.type.changeRow(id, fieldsFromText(text))}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    blurOnSubmit={!nextId}
                    onSubmitEditing={() => inputs.get(nextId)?.focus()}
                    style={[styles.input, isFocused && styles.focused, error && styles.invalid]}
                />
            </View>
            {error ? (
                <Copy variant="caption" color="danger" role="alert">
                    {error}
                </Copy>
            ) : null}
        </View>
    );
});

const styles = StyleSheet.create({
    row: {
        paddingVertical: space.xs,
        paddingHorizontal: space.md,
        backgroundColor: colors.surface,
        borderBottomWidth: 1,
        borderBottomColor: colors.hairline,
    },
    cells: { flexDirection: 'row', alignItems: 'center' },
    name: { flex: 1, minHeight: sizes.touch, justifyContent: 'center' },
    sign: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
    input: {
        width: '32%',
        maxWidth: 160,
        minHeight: sizes.touch,
        paddingHorizontal: space.sm,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.sm,
        fontFamily: fonts.regular,
        fontSize: 16,
        color: colors.text,
        textAlign: 'right',
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
});
