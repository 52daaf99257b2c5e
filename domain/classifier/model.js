import { openNamer } from './namer.js';
import { openReader } from './reader.js';

/** Opens the trained weights, or throws if they are damaged. */
export const openModel = (weights) => ({ read: openReader(weights.reader), namer: openNamer(weights.namer) });
