/** A browser reads live regions by itself. */
export const announce = () => undefined;
