import { CasesProvider } from './CasesContext';
import { CatalogueProvider } from './CatalogueContext';
import { FeedbackProvider } from './FeedbackContext';
import { LanguageProvider } from './LanguageContext';
import { LawsProvider } from './LawsContext';
import { ProfileProvider } from './ProfileContext';
import { SheetsProvider } from './SheetsContext';
import { StorageAreasProvider } from './StorageAreasContext';
import { SubscriptionProvider } from './SubscriptionContext';

// Outermost first: each may use those before it.
const PROVIDERS = [
    FeedbackProvider,
    SheetsProvider,
    LanguageProvider,
    SubscriptionProvider,
    CatalogueProvider,
    ProfileProvider,
    CasesProvider,
    LawsProvider,
    StorageAreasProvider,
];

export const AppProviders = ({ children }) =>
    PROVIDERS.reduceRight((inner, Provider) => <Provider>{inner}</Provider>, children);
