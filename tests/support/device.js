// Stand-ins for the camera, picker, image encoder, printer and share sheet, built from the libraries' sources.
// Each leaves its files where the real one does, on Expo's own in-memory file system. Import this before the app.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

let fileCount = 0;

export const sharedFiles = [];

function mockCacheFile(folder, text) {
    const file = new File(Paths.cache, folder, `file-${fileCount++}`);
    file.create({ intermediates: true });
    file.write(text);
    return file.uri;
}

const mockReadFile = (uri) => new File(uri).text();
const mockShare = (file) => sharedFiles.push(file);

jest.mock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(async () => null),
}));

// A picture is the text "name 4000x3000 GPS". Encoding keeps the name and gives it the new size and format.
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: {
        manipulate(uri) {
            let target = {};
            const context = {
                release: () => undefined,
                resize(size) {
                    target = size;
                    return context;
                },
                async renderAsync() {
                    const [, name, fullWidth, fullHeight] = /^(\w+) (\d+)x(\d+)/.exec(await mockReadFile(uri));
                    const scale = target.width / fullWidth || target.height / fullHeight || 1;
                    const [width, height] = [fullWidth, fullHeight].map((side) => Math.round(side * scale));
                    const saveAsync = async ({ format }) => ({
                        uri: mockCacheFile('ImageManipulator', `${name} ${width}x${height} ${format}`),
                    });
                    return { width, height, saveAsync, release: () => undefined };
                },
            };
            return context;
        },
    },
}));

jest.mock('expo-print', () => ({
    printToFileAsync: jest.fn(async ({ html }) => ({ uri: mockCacheFile('Print', html) })),
}));

jest.mock('expo-sharing', () => ({
    shareAsync: jest.fn(async (uri) => void mockShare({ name: uri.split('/').pop(), text: await mockReadFile(uri) })),
}));

export const pickerResult = (...pictures) => ({
    canceled: false,
    assets: pictures.map((picture) => ({ uri: mockCacheFile('ImagePicker', picture) })),
});

export const willChoose = (...pictures) =>
    ImagePicker.launchImageLibraryAsync.mockImplementationOnce(async () => pickerResult(...pictures));

/** The text of every file under a directory, by relative path. */
export function filesUnder(directory) {
    const walk = (entry) => (entry instanceof File ? [entry] : entry.list().flatMap(walk));
    const files = directory.exists ? walk(directory) : [];
    return Object.fromEntries(
        files.map((file) => [file.uri.slice(directory.uri.length).replace(/^\//, ''), file.textSync()]),
    );
}

/** Every way to reach the phone's storage, for `withRefusals`. */
export const DEVICE_CALLS = [
    [AsyncStorage, ['getItem', 'setItem', 'removeItem', 'multiGet', 'getAllKeys']],
    [File.prototype, ['write', 'move', 'copy', 'delete', 'create', 'open']],
    [Directory.prototype, ['create', 'delete']],
];

export const archivedFiles = () => filesUnder(new Directory(Paths.document, 'archive'));

export function wipeDevice() {
    [Paths.document, Paths.cache].forEach((root) => root.list().forEach((entry) => entry.delete()));
    sharedFiles.length = 0;
}
