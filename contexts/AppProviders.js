import { CasesProvider } from './CasesContext';
import { CatalogueProvider } from './CatalogueContext';
import { FeedbackProvider } from './FeedbackContext';
import { LanguageProvider } from './LanguageContext';
import { ProfileProvider } from './ProfileContext';
import { SubscriptionProvider } from './SubscriptionContext';

// Outermost first: each may use those before it.
const PROVIDERS = [
    FeedbackProvider,
    LanguageProvider,
    SubscriptionProvider,
    CatalogueProvider,
    ProfileProvider,
    CasesProvider,
];

export const AppProviders = ({ children }) =>
    PROVIDERS.reduceRight((inner, Provider) => <Provider>{inner}</Provider>, children);
