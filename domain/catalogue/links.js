const CODE_LINK = /(?:^|[/?&])code[/=]([^/?&#]+)/i;
const SPACING = /%20|%2a|[\s.+*-]/gi;

/** The code in a link such as "code/170503" or "?code=17%2005%2003*", or null. It may not be in the list. */
export function codeInLink(link) {
    const code = CODE_LINK.exec(link)?.[1].replace(SPACING, '');
    return /^\d{1,12}$/.test(code) ? code : null;
}
