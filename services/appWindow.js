// A phone runs one copy of the app, and never asks before closing it. The web twin does the work.
const doNothing = () => undefined;

export const claimWindow = () => doNothing;
export const reloadWindow = doNothing;
export const askBeforeClosing = () => doNothing;
