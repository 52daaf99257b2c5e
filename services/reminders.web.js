/** A closed browser tab cannot be woken on a date, so the web build only lists the due dates. */
export const syncReminders = async () => 'unsupported';

export const askToNotify = async () => undefined;

export const acceptBackgroundEvents = () => undefined;

export const pausesUnusedApps = () => false;
