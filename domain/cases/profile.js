import * as v from 'valibot';

export const LOGO_POSITIONS = ['top', 'bottom'];
export const PROFILE_LIMITS = { name: 120, details: 300, signerName: 80, signerRole: 80 };

export const profileSchema = v.object({
    name: v.string(),
    details: v.string(),
    logoPath: v.nullable(v.string()),
    logoPosition: v.picklist(LOGO_POSITIONS),
    signerName: v.string(),
    signerRole: v.string(),
});

export const EMPTY_PROFILE = {
    name: '',
    details: '',
    logoPath: null,
    logoPosition: 'top',
    signerName: '',
    signerRole: '',
};
