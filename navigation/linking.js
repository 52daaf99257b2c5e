import app from '../app.json';
import { codeInLink } from '../domain/catalogue/links';
import { launchLink } from '../services/links';
import { TABS_ROUTE } from './routes';

/**
 * Only a code has an address. On the web it is a query, which any static server can serve,
 * and no other screen writes to the address bar, so client data stays out of the browser's history.
 */
export const linking = {
    prefixes: [`${app.expo.scheme}://`],
    config: { initialRouteName: TABS_ROUTE, screens: {} },
    // React Navigation's own gives up after 150 ms, which a cold start can take.
    getInitialURL: launchLink,

    getStateFromPath(path) {
        const code = codeInLink(path);
        return code ? { routes: [{ name: TABS_ROUTE }, { name: 'CodeDetail', params: { code } }] } : undefined;
    },

    getPathFromState({ routes }) {
        const { name, params } = routes.at(-1);
        return name === 'CodeDetail' ? `/?code=${params.code}` : '/';
    },
};
