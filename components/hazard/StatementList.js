import { useState } from 'react';
import { searchStatements } from '../../domain/hazard/statements';
import { useText } from '../../hooks/useText';
import { CheckField } from '../inputs';
import { TickList } from './TickList';

/** The H statements to tick. With `byCategory`, a code whose limit depends on its category has a row for each. */
export const StatementList = ({ byCategory, isChosen, onToggle }) => {
    const { t, language } = useText();
    const [query, setQuery] = useState('');
    const options = searchStatements(query).flatMap(({ h, classes, text }) =>
        byCategory
            ? classes.map((name) => ({ statement: { class: name, h }, label: `${h} ${name}`, text }))
            : { statement: { h }, label: h, text },
    );

    return (
        <TickList
            label={t('hazard.statements.search')}
            query={query}
            onQuery={setQuery}
            data={options}
            keyExtractor={({ label }) => label}
            renderItem={({ item: { statement, label, text } }) => (
                <CheckField
                    label={label}
                    hint={text[language]}
                    value={isChosen(statement)}
                    onChange={() => onToggle(statement)}
                />
            )}
        />
    );
};
