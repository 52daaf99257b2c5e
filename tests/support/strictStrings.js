import { i18n } from '../../locales/index.js';

// Any string that a test reaches must exist in the language asked for, unless its caller gave a default.
i18n.options.saveMissing = true;
i18n.options.missingKeyHandler = (_languages, _namespace, key, _fallback, _isUpdate, { defaultValue }) => {
    if (defaultValue === undefined) throw new Error(`No string "${key}"`);
};
