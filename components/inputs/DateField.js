import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { dayAtHour, dayOf, displayDay } from '../../domain/dates';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons/ActionButton';
import { IconAction } from '../buttons/IconAction';
import { Copy } from '../common/Copy';
import { Column, Row } from '../common/Layout';
import { FieldFrame, PickerBox } from './FieldFrame';

const NOON = 12;

/** `value` is a day such as "2027-01-06", or null. */
export const DateField = ({ value, onChange, clearable, ...frame }) => {
    const { t, language } = useText();
    const [showsWheel, setShowsWheel] = useState(false);
    const picker = {
        mode: 'date',
        value: value ? dayAtHour(value, NOON) : new Date(),
        onValueChange: (_event, date) => onChange(dayOf(date)),
    };

    const openPicker = () => {
        Keyboard.dismiss();
        if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
        else setShowsWheel(true);
    };
    // The wheel reports only changes, so Done must take the day that it opened on.
    const takeShownDay = () => {
        onChange(dayOf(picker.value));
        setShowsWheel(false);
    };

    const shown = value ? displayDay(value) : t('common.chooseDate');
    return (
        <FieldFrame {...frame}>
            <Row>
                <Column grow>
                    <PickerBox
                        label={`${frame.label}: ${shown}`}
                        icon="calendar-outline"
                        invalid={Boolean(frame.error)}
                        onPress={openPicker}
                    >
                        <Copy color={value ? 'text' : 'muted'}>{shown}</Copy>
                    </PickerBox>
                </Column>
                {clearable && value ? (
                    <IconAction icon="close" label={t('common.clearDate')} onPress={() => onChange(null)} />
                ) : null}
            </Row>
            {showsWheel && (
                <>
                    <DateTimePicker {...picker} display="spinner" themeVariant="light" locale={language} />
                    <ActionButton variant="secondary" label={t('common.done')} onPress={takeShownDay} />
                </>
            )}
        </FieldFrame>
    );
};
