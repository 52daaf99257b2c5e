/**
 * Tells the app's other tabs that this one is now in use. `onTaken` is called when another tab does the same.
 * Returns the function that stops listening.
 */
export function claimWindow(onTaken) {
    const channel = new BroadcastChannel('waste-window');
    channel.onmessage = onTaken;
    channel.postMessage('claimed');
    return () => channel.close();
}

export const reloadWindow = () => window.location.reload();

/** Has the browser ask before the tab closes, whenever `hasUnsavedWork()`. Returns the function that stops it. */
export function askBeforeClosing(hasUnsavedWork) {
    const listener = (event) => hasUnsavedWork() && event.preventDefault();
    window.addEventListener('beforeunload', listener);
    return () => window.removeEventListener('beforeunload', listener);
}
