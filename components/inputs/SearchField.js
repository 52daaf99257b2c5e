import { View } from 'react-native';
import { useText } from '../../hooks/useText';
import { colors, space } from '../../utils/tokens';
import { IconAction } from '../buttons/IconAction';
import { Glyph } from '../common/Glyph';
import { TextBox } from './TextField';

export const SearchField = ({ label, value, onChangeText, ...inputProps }) => {
    const { t } = useText();
    const clear = (
        <IconAction
            icon="close-circle"
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
        />
    );
    return (
        <TextBox
            label={label}
            placeholder={label}
            value={value}
            onChangeText={onChangeText}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            leading={
                <View style={{ paddingLeft: space.md }}>
                    <Glyph name="search-outline" color={colors.muted} />
                </View>
            }
            trailing={value === '' ? null : clear}
            {...inputProps}
        />
    );
};
