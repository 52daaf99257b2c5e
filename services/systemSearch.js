// Android and the web have no system search that an Expo library can index. See systemSearch.ios.js.
export const indexCatalogue = async () => false;

export const onCodeTapped = () => undefined;
