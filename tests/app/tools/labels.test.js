import { screen } from '@testing-library/react-native';
import { EMPTY_PROFILE } from '../../../domain/cases/profile';
import { newCase } from '../../../domain/cases/wasteCase';
import { readDataUri } from '../../../services/files';
import { sharePdf } from '../../../services/share';
import { LOGO_URI } from '../../support/labels';
import { press, renderApp, type } from '../../support/renderApp';

jest.mock('../../../services/share', () => ({ ...jest.requireActual('../../../services/share'), sharePdf: jest.fn() }));
jest.mock('../../../services/files', () => ({
    ...jest.requireActual('../../../services/files'),
    readDataUri: jest.fn(),
}));

const roof = { ...newCase({ code: '170605', description: 'Roof sheets' }), client: 'Rossi', declaredHps: ['HP7'] };
const records = {
    [`case:${roof.id}`]: roof,
    profile: { ...EMPTY_PROFILE, name: 'Eco Consulenze', logoPath: 'profile/logo.png' },
};
const sharedHtml = () => sharePdf.mock.lastCall[0];
const isLogoAboveMark = () => sharedHtml().indexOf(LOGO_URI) < sharedHtml().indexOf('#ffdd00');

beforeEach(() => {
    sharePdf.mockReset().mockResolvedValue();
    readDataUri.mockResolvedValue(LOGO_URI);
});

test("a case's label is previewed and shared, with the logo at the top or the bottom", async () => {
    await renderApp({ route: 'Labels', params: { caseId: roof.id }, records });
    expect(screen.getByLabelText('Label preview')).toBeOnTheScreen();
    await press('Share PDF');
    expect(sharePdf.mock.lastCall[1]).toBe('label_170605_rossi');
    ['17 06 05*', 'Roof sheets', 'Eco Consulenze', 'CONTIENE AMIANTO', LOGO_URI].forEach((text) =>
        expect(sharedHtml()).toContain(text),
    );
    expect(isLogoAboveMark()).toBe(true);

    await press('Bottom', 'radio');
    await press('Share PDF');
    expect(isLogoAboveMark()).toBe(false);
});

test('an empty label is refused at its fields, and typed text is not replaced or left without a question', async () => {
    const { navigationRef } = await renderApp({ route: 'Labels', records });
    await press('Share PDF');
    expect(screen.getByText('Choose the code.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the producer.')).toBeOnTheScreen();
    expect(sharePdf).not.toHaveBeenCalled();

    await type('Producer', 'Bianchi');
    await press('Back');
    await press('Cancel');
    expect(navigationRef.getCurrentRoute().name).toBe('Labels');

    await press('Fill from a case');
    await press(/Rossi/);
    await press('Replace');
    expect(screen.getByLabelText('Producer').props.value).toBe('Rossi');
});

test('an unreadable logo and a failed share are both reported', async () => {
    readDataUri.mockRejectedValue(new Error('gone'));
    sharePdf.mockRejectedValue(new Error('No space left'));
    await renderApp({ route: 'Labels', params: { caseId: roof.id }, records });
    expect(screen.getByText(/logo cannot be read/)).toBeOnTheScreen();
    await press('Share PDF');
    expect(screen.getByText('No space left')).toBeOnTheScreen();
});
