import { useIsFocused } from '@react-navigation/native';
import { FaultBoundary } from '../components/common';
import { InViewContext, PaneContext } from '../contexts/PaneContext';
import { ROUTES } from './routes';
import { useAccess } from './useAccess';

const FocusWatcher = ({ children }) => <InViewContext value={useIsFocused()}>{children}</InViewContext>;

/** The one way that a screen is shown, so no tab, link or search result can pass the Paywall. */
export const RouteScreen = ({ name, pane, ...screenProps }) => {
    const access = useAccess(ROUTES[name].access);
    if (access === 'checking') return null;

    const Screen = ROUTES[access === 'open' ? name : 'Paywall'].load().default;
    const content = (
        <PaneContext value={pane}>
            <FaultBoundary>
                <Screen {...screenProps} />
            </FaultBoundary>
        </PaneContext>
    );
    // A tablet's list pane is outside the stack, and always in view.
    return pane === 'list' ? content : <FocusWatcher>{content}</FocusWatcher>;
};
