/** In characters of HTML. Android's web view takes the page in base64, and drops it without an error past 20 MiB. */
export const LONGEST_PAGE = 15_000_000;

// Room for all but the images. A report of 600 results with every field full takes under half of it.
const TEXT_ALLOWANCE = 1_000_000;

const base64Length = (bytes) => 4 * Math.ceil(bytes / 3);

/** How many photos must go, largest first, for a case's documents to print. Sizes are in bytes. */
export function photosOverLimit(photoSizes, logoSize = 0) {
    let length = TEXT_ALLOWANCE + base64Length(logoSize);
    const smallestFirst = [...photoSizes].sort((a, b) => a - b);
    return smallestFirst.filter((size) => (length += base64Length(size)) > LONGEST_PAGE).length;
}
