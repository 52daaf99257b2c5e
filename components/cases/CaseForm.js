import { OPTIONAL_GROUPS, UNITS } from '../../domain/cases/fields';
import { PHYSICAL_STATES } from '../../domain/physicalStates';
import { useText } from '../../hooks/useText';
import { Card, Fold } from '../cards';
import { CodeField } from '../catalogue';
import { Column, Section } from '../common';
import { ChoiceField } from '../inputs';
import { CaseField } from './CaseField';
import { HazardFields } from './HazardFields';
import { problemText } from './problemText';

const GROUP_ICONS = {
    producer: 'business-outline',
    waste: 'cube-outline',
    analysis: 'flask-outline',
    landfill: 'layers-outline',
    other: 'calendar-outline',
};

const Group = ({ name, children }) => (
    <Section title={useText().t(`cases.groups.${name}`)}>
        <Card>{children}</Card>
    </Section>
);

const OptionalGroup = ({ name, draft }) => {
    const { t } = useText();
    const fields = OPTIONAL_GROUPS[name];
    const count = fields.filter((field) => draft.record[field]?.trim()).length;
    return (
        <Fold
            icon={GROUP_ICONS[name]}
            title={t(`cases.groups.${name}`)}
            subtitle={count > 0 ? t('cases.groups.filled', { count }) : t('cases.groups.optional')}
        >
            {fields.map((field) => (
                <CaseField key={field} field={field} draft={draft} />
            ))}
        </Fold>
    );
};

/** The essentials, then `children`, then the folded groups. `anchor` comes from `useFieldAnchors`. */
export const CaseForm = ({ draft, problems, anchor, children }) => {
    const { t } = useText();
    const { record, change } = draft;
    const errorOf = (field) => problemText(t, problems[field]);
    const optional = (field) => <CaseField field={field} draft={draft} />;
    const required = (field) => (
        <CaseField required field={field} draft={draft} error={errorOf(field)} ref={anchor(field)} />
    );
    const choice = (field, values, labels, props) => (
        <ChoiceField
            label={t(`cases.fields.${field}`)}
            options={values.map((value) => ({ value, label: t(`${labels}.${value}`) }))}
            value={record[field]}
            onChange={(value) => change({ [field]: value })}
            {...props}
        />
    );

    return (
        <>
            <Group name="identity">
                <Column ref={anchor('code')} collapsable={false}>
                    <CodeField
                        label={`${t('cases.fields.code')} *`}
                        value={record.code}
                        error={errorOf('code')}
                        onChange={(code) => change({ code })}
                    />
                </Column>
                {optional('description')}
                {choice('physicalState', PHYSICAL_STATES, 'common.states', { clearable: true })}
            </Group>
            <Group name="client">
                {required('client')}
                {optional('job')}
                {optional('site')}
                {optional('originProcess')}
            </Group>
            <Group name="delivery">
                {required('quantity')}
                {choice('unit', UNITS, 'cases.units')}
                {required('destinationFacility')}
            </Group>
            <Group name="hazards">
                <HazardFields draft={draft} error={errorOf('declaredHps')} ref={anchor('declaredHps')} />
            </Group>
            {children}
            <Section title={t('cases.groups.more')}>
                {Object.keys(OPTIONAL_GROUPS).map((name) => (
                    <OptionalGroup key={name} name={name} draft={draft} />
                ))}
            </Section>
        </>
    );
};
