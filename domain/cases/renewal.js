import { dayOf } from '../dates.js';
import { addMonths } from '../storage/calendar.js';
import { currentRevision } from './wasteCase.js';

/** The day by which a signed sheet is to be reviewed, a year on. Null for a draft, and for a single lot. */
export function reviewDayOf(wasteCase) {
    const revision = currentRevision(wasteCase);
    return revision && wasteCase.production !== 'singleLot' ? addMonths(dayOf(revision.signedAt), 12) : null;
}
