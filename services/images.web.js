import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';
import { removeTemporaryFile, writeBytes } from './files';

const urisOf = ({ assets }) => assets?.map(({ uri }) => uri) ?? [];
const blobAt = async (uri) => (await fetch(uri)).blob();
const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

/** The browser asks by itself. */
export const mayUseCamera = async () => true;

export const takePicture = async () => urisOf(await launchCameraAsync({ mediaTypes: ['images'] }));

/** The image picker would drop the whole choice for one file that is no image. */
export const choosePictures = async (limit) =>
    urisOf(await getDocumentAsync({ type: 'image/*', multiple: limit > 1, base64: false }));

export const pictureBytes = async (uri) => bytesOf(await blobAt(uri));

/** The browser decodes and encodes off the page's thread; expo-image-manipulator would resample on it, in script. */
export async function keepPicture(uri, path, { longestSide, encoding }) {
    const original = await createImageBitmap(await blobAt(uri));
    const scale = Math.min(1, longestSide / Math.max(original.width, original.height));
    const [width, height] = [original.width, original.height].map((side) => Math.ceil(side * scale));
    const canvas = new OffscreenCanvas(width, height);
    const pen = canvas.getContext('2d');
    if (encoding.format === 'jpeg') Object.assign(pen, { fillStyle: 'white' }).fillRect(0, 0, width, height);
    Object.assign(pen, { imageSmoothingQuality: 'medium' }).drawImage(original, 0, 0, width, height);
    original.close();
    const bounded = await canvas.convertToBlob({ type: `image/${encoding.format}`, quality: encoding.compress });
    await writeBytes(path, await bytesOf(bounded));
    await removeTemporaryFile(uri);
}

/** A browser keeps no copies of what was picked. */
export const interruptedPictures = async () => [];
export const discardPickedPictures = async () => undefined;
