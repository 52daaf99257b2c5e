import { StyleSheet } from 'react-native';
import { PROFILE_LIMITS } from '../../domain/cases/profile';
import { signerProblems } from '../../domain/cases/signing';
import { useText } from '../../hooks/useText';
import { Row } from '../common';
import { problemText } from '../inputs';
import { LimitedField } from './LimitedField';

/** Side by side on every screen, which leaves the height to the pad. */
export const SignerFields = ({ signer, onChange, showsErrors }) => {
    const { t } = useText();
    const problems = showsErrors ? signerProblems(signer) : {};
    const input = (field, props) => (
        <LimitedField
            grow
            field={field}
            label={t(`cases.signature.${field}`)}
            value={signer[field]}
            maxLength={PROFILE_LIMITS[field]}
            error={problemText(t, problems[field], 'cases.problems')}
            onChange={onChange}
            {...props}
        />
    );
    return (
        <Row style={styles.fields}>
            {input('signerName', { autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false })}
            {input('signerRole', { placeholder: t('cases.signature.roleExample') })}
        </Row>
    );
};

const styles = StyleSheet.create({
    fields: { alignItems: 'flex-start' },
});
