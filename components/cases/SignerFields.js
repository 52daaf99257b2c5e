import { StyleSheet } from 'react-native';
import { PROFILE_LIMITS } from '../../domain/cases/profile';
import { signerProblems } from '../../domain/cases/signing';
import { useText } from '../../hooks/useText';
import { Column, Row } from '../common';
import { problemText } from '../inputs';
import { LimitedField } from './LimitedField';

export const SignerFields = ({ signer, onChange, showsErrors, stacked }) => {
    const { t } = useText();
    const problems = showsErrors ? signerProblems(signer) : {};
    const input = (field, props) => (
        <LimitedField
            grow={!stacked}
            field={field}
            label={t(`cases.signature.${field}`)}
            value={signer[field]}
            maxLength={PROFILE_LIMITS[field]}
            error={problemText(t, problems[field], 'cases.problems')}
            onChange={onChange}
            {...props}
        />
    );
    const Frame = stacked ? Column : Row;
    return (
        <Frame style={!stacked && styles.sideBySide}>
            {input('signerName', { autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false })}
            {input('signerRole', { placeholder: t('cases.signature.roleExample') })}
        </Frame>
    );
};

const styles = StyleSheet.create({
    sideBySide: { alignItems: 'flex-start' },
});
