import { openReader } from '../domain/classifier/reader.js';
import { buildNamer } from './namer/build.js';
import { buildReader } from './reader/build.js';

/** Trains the reader, then the namer on what the reader makes of each text. Returns the weights for `openModel`. */
export async function buildModel(data, settings) {
    const reader = await buildReader(data, settings.reader);
    return { reader, namer: buildNamer(data, openReader(reader), settings.namer) };
}
