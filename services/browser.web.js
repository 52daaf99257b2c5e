// expo-linking would navigate away from the app.
export async function openInBrowser(url) {
    window.open(url, '_blank', 'noopener');
}
