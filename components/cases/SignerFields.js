import { StyleSheet, View } from 'react-native';
import { PROFILE_LIMITS } from '../../domain/cases/profile';
import { signerProblems } from '../../domain/cases/signing';
import { useText } from '../../hooks/useText';
import { Column, Row } from '../common';
import { problemText } from '../inputs';
import { LimitedField } from './LimitedField';

/** Side by side, which leaves the height to the pad, unless they are `stacked` beside it. */
export const SignerFields = ({ signer, onChange, showsErrors, stacked }) => {
    const { t } = useText();
    const problems = showsErrors ? signerProblems(signer) : {};
    const input = (field, props) => (
        <LimitedField
            field={field}
            label={t(`cases.signature.${field}`)}
            value={signer[field]}
            maxLength={PROFILE_LIMITS[field]}
            error={problemText(t, problems[field], 'cases.problems')}
            onChange={onChange}
            {...props}
        />
    );
    const name = input('signerName', { autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false });
    const role = input('signerRole', { placeholder: t('cases.signature.roleExample') });
    return stacked ? (
        <Column gap="sm">
            {name}
            {role}
        </Column>
    ) : (
        <Row style={styles.fields}>
            <View style={styles.name}>{name}</View>
            <View style={styles.role}>{role}</View>
        </Row>
    );
};

const styles = StyleSheet.create({
    fields: { alignItems: 'flex-start' },
    name: { flex: 4 },
    role: { flex: 3 },
});
