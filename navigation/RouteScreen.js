import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { FaultBoundary } from '../components/common';
import { FocusContext, PaneContext } from '../contexts/PaneContext';
import { ROUTES } from './routes';
import { useAccess } from './useAccess';

const OpenScreen = memo(function OpenScreen({ name, pane, ...screenProps }) {
    const navigation = useNavigation();
    const Screen = ROUTES[name].load().default;
    return (
        <PaneContext value={pane}>
            <FocusContext value={pane === 'list' ? null : navigation}>
                <FaultBoundary>
                    <Screen {...screenProps} />
                </FaultBoundary>
            </FocusContext>
        </PaneContext>
    );
});

/** The one way that a screen is shown, so no tab, link or search result can pass the Paywall. */
export const RouteScreen = ({ name, ...props }) => {
    const access = useAccess(ROUTES[name].access);
    return access !== 'checking' && <OpenScreen name={access === 'open' ? name : 'Paywall'} {...props} />;
};
