import { FaultBoundary } from '../components/common';
import { PaneContext } from '../contexts/PaneContext';
import { ROUTES } from './routes';
import { useAccess } from './useAccess';

/** The one way that a screen is shown, so no tab, link or search result can pass the Paywall. */
export const RouteScreen = ({ name, pane, ...screenProps }) => {
    const access = useAccess(ROUTES[name].access);
    if (access === 'checking') return null;

    const Screen = ROUTES[access === 'open' ? name : 'Paywall'].load().default;
    return (
        <PaneContext value={pane}>
            <FaultBoundary>
                <Screen {...screenProps} />
            </FaultBoundary>
        </PaneContext>
    );
};
