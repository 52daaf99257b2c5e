/**
 * Every screen. Screens load on first use.
 *
 * access: `free`; `paid`; or `archive`, which also opens without a subscription once a case is stored.
 * icon:   makes it a tab, and a sidebar entry. `raised` is the centre tab; `split` shows it beside its details.
 * beside: the tab whose list stays beside it on a tablet.
 */
export const ROUTES = {
    Catalogue: { access: 'free', icon: 'albums', split: true, load: () => require('../screens/CatalogueScreen') },
    Tools: { access: 'paid', icon: 'construct', load: () => require('../screens/ToolsScreen') },
    Cases: {
        access: 'archive',
        icon: 'folder-open',
        raised: true,
        split: true,
        load: () => require('../screens/CasesScreen'),
    },
    Laws: { access: 'free', icon: 'library', split: true, load: () => require('../screens/LawsScreen') },
    Settings: { access: 'free', icon: 'settings', load: () => require('../screens/PreferencesScreen') },

    CodeDetail: { access: 'free', beside: 'Catalogue', load: () => require('../screens/CodeDetailScreen') },
    ChoiceGuide: { access: 'free', beside: 'Catalogue', load: () => require('../screens/ChoiceGuideScreen') },
    Classifier: { access: 'paid', beside: 'Catalogue', load: () => require('../screens/ClassifierScreen') },

    HpAssessment: { access: 'paid', load: () => require('../screens/HpAssessmentScreen') },
    HLookup: { access: 'paid', load: () => require('../screens/HLookupScreen') },
    Mixing: { access: 'paid', load: () => require('../screens/MixingScreen') },
    Converter: { access: 'paid', load: () => require('../screens/ConverterScreen') },
    WeightVolume: { access: 'paid', load: () => require('../screens/WeightVolumeScreen') },
    Compare: { access: 'paid', load: () => require('../screens/CompareScreen') },
    Labels: { access: 'paid', load: () => require('../screens/LabelsScreen') },
    Deadlines: { access: 'paid', load: () => require('../screens/DeadlinesScreen') },

    CaseDetail: { access: 'archive', beside: 'Cases', load: () => require('../screens/CaseDetailScreen') },
    SavedAssessment: { access: 'archive', beside: 'Cases', load: () => require('../screens/SavedAssessmentScreen') },
    CaseEditor: { access: 'paid', beside: 'Cases', load: () => require('../screens/CaseEditorScreen') },
    Job: { access: 'paid', beside: 'Cases', load: () => require('../screens/JobScreen') },
    Review: { access: 'paid', beside: 'Cases', load: () => require('../screens/ReviewScreen') },
    Signature: { access: 'paid', fullScreen: true, load: () => require('../screens/SignatureScreen') },
    Export: { access: 'paid', beside: 'Cases', load: () => require('../screens/ExportScreen') },
    CompanyProfile: { access: 'paid', load: () => require('../screens/CompanyProfileScreen') },

    LawDetail: { access: 'free', beside: 'Laws', load: () => require('../screens/LawDetailScreen') },
    Glossary: { access: 'free', beside: 'Laws', load: () => require('../screens/GlossaryScreen') },
    GuidedPaths: { access: 'paid', beside: 'Laws', load: () => require('../screens/GuidedPathsScreen') },
    LawAssistant: { access: 'paid', beside: 'Laws', load: () => require('../screens/LawAssistantScreen') },

    Paywall: { access: 'free', load: () => require('../screens/PaywallScreen') },
};

export const TAB_NAMES = Object.keys(ROUTES).filter((name) => ROUTES[name].icon);
export const DETAIL_NAMES = Object.keys(ROUTES).filter((name) => !ROUTES[name].icon);

/** The stack's first route, which holds the tabs. */
export const TABS_ROUTE = 'Tabs';
