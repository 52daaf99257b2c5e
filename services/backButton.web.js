/** A browser has no such button, and BackHandler logs an error there. */
export const onAndroidBack = () => undefined;
