import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';

test.each([
    'CodeDetail',
    'ChoiceGuide',
    'Classifier',
    'HpAssessment',
    'HLookup',
    'Compare',
    'Converter',
    'Mixing',
    'GuidedPaths',
    'LawAssistant',
    'CaseEditor',
])('%s says that the code is the responsibility of the technician', async (route) => {
    await renderApp({ route, params: { code: '170503' } });
    expect(screen.getByText("Final code assignment remains the technician's responsibility.")).toBeVisible();
});
