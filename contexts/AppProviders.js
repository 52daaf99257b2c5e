import { CaseFilterProvider } from './CaseFilterContext';
import { CasesProvider } from './CasesContext';
import { CatalogueProvider } from './CatalogueContext';
import { ExportProvider } from './ExportContext';
import { FeedbackProvider } from './FeedbackContext';
import { LanguageProvider } from './LanguageContext';
import { LawsProvider } from './LawsContext';
import { OverlaysProvider } from './OverlaysContext';
import { ProfileProvider } from './ProfileContext';
import { RecordsProvider } from './RecordsContext';
import { StorageAreasProvider } from './StorageAreasContext';
import { SubscriptionProvider } from './SubscriptionContext';
import { WorkProvider } from './WorkContext';

// Outermost first: each may use those before it.
const PROVIDERS = [
    FeedbackProvider,
    OverlaysProvider,
    RecordsProvider,
    WorkProvider,
    LanguageProvider,
    SubscriptionProvider,
    CatalogueProvider,
    ProfileProvider,
    CasesProvider,
    CaseFilterProvider,
    ExportProvider,
    LawsProvider,
    StorageAreasProvider,
];

export const AppProviders = ({ children }) =>
    PROVIDERS.reduceRight((inner, Provider) => <Provider>{inner}</Provider>, children);
