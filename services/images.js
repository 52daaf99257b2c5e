import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { cachedFiles, emptyCache, keepFile, removeTemporaryFile } from './files';

const urisOf = (result) => result?.assets?.map(({ uri }) => uri) ?? [];

export const mayUseCamera = async () => (await ImagePicker.requestCameraPermissionsAsync()).granted;

export const takePicture = async () => urisOf(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));

/** The system's picker needs no permission: it hands over only what the user chooses. */
export const choosePictures = async (limit) =>
    urisOf(
        await ImagePicker.launchImageLibraryAsync({
            mediaTypes: ['images'],
            allowsMultipleSelection: limit > 1,
            selectionLimit: limit,
        }),
    );

/** What the camera or picker left when the app was killed. After a full kill, only its cache still knows. */
export async function interruptedPictures() {
    const pending = urisOf(await ImagePicker.getPendingResultAsync());
    return pending.length > 0 ? pending : cachedFiles('ImagePicker');
}

export const pictureBytes = (uri) => new File(uri).bytes();

/** Stores a picture at a bounded size. Only the pixels are encoded again, so its GPS tags are left behind. */
export async function keepPicture(uri, path, { longestSide, encoding }) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const side = original.width >= original.height ? 'width' : 'height';
    const bounded = await context.resize({ [side]: Math.min(original[side], longestSide) }).renderAsync();
    const saved = await bounded.saveAsync(encoding);
    // A decoded camera picture holds about 50 MB that the garbage collector does not see.
    [original, bounded, context].forEach((shared) => shared.release());
    await keepFile(saved.uri, path);
    await removeTemporaryFile(uri);
}

/** Removes the picker's copies, which still carry their GPS tags. */
export const discardPickedPictures = () => emptyCache('ImagePicker', 'ImageManipulator');
