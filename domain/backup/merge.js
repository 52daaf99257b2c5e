import { dequal } from 'dequal/lite';
import { nanoid } from 'nanoid/non-secure';

// Each rule takes the device's value and the backup's, and gives `{ value, added }`: what to store, and how many items
// are new. Nothing on the device is replaced, and a second run adds nothing.

/** Items with an `id`. One that differs from its namesake is added beside it. `ignored` fields are no difference. */
export const mergeItems =
    (...ignored) =>
    (local, incoming) => {
        const blanks = Object.fromEntries(['id', ...ignored].map((field) => [field, null]));
        const isAlike = (a, b) => dequal({ ...a, ...blanks }, { ...b, ...blanks });
        const added = incoming.flatMap((item) => {
            if (!local.some(({ id }) => id === item.id)) return [item];
            return local.some((own) => isAlike(own, item)) ? [] : [{ ...item, id: nanoid() }];
        });
        return { value: [...local, ...added], added: added.length };
    };

export function mergeFavourites(local, incoming) {
    const added = incoming.filter(({ code }) => !local.some((own) => own.code === code));
    return { value: [...local, ...added], added: added.length };
}

export function mergeTally(local, incoming) {
    const { value: loads, added } = mergeItems()(local.loads, incoming.loads);
    return { value: { ...(local.loads.length > 0 ? local : incoming), loads }, added };
}

/** A letterhead is taken whole or not at all, so that no sheet mixes two companies. */
export function mergeProfile(local, incoming) {
    const hasLetterhead = ({ name, details, logoPath }) => Boolean(name.trim() || details.trim() || logoPath);
    const { signerName, signerRole } = local.signerName || local.signerRole ? local : incoming;
    const value = { ...(hasLetterhead(local) ? local : incoming), signerName, signerRole };
    return { value, added: dequal(value, local) ? 0 : 1 };
}
