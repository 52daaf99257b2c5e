// Between the two releases, so it covers a pause of 300 ms and the second touch itself.
export const DOUBLE_TAP_MS = 450;
const REACH = 32;

let lastAction = null;

/** Keys and screen readers press without a place. The time is the touch's own, which a slow render cannot stretch. */
function tapOf(event) {
    const { pageX, pageY, timestamp, timeStamp } = event?.nativeEvent ?? {};
    return pageX || pageY ? { x: pageX, y: pageY, time: timestamp ?? timeStamp } : null;
}

/** True for a tap at the place of a button that has just acted, whatever has appeared there since. */
export function isSecondTap(event) {
    const tap = tapOf(event);
    if (!tap || !lastAction) return false;
    return (
        Math.abs(tap.time - lastAction.time) < DOUBLE_TAP_MS &&
        Math.hypot(tap.x - lastAction.x, tap.y - lastAction.y) < REACH
    );
}

export function noteAction(event) {
    lastAction = tapOf(event);
}
