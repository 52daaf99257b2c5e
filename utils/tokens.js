// The indigo, greys and status colours are dark enough for 4.5:1 on white and on their own tints.
export const colors = {
    primary: '#4c56d0',
    accent: '#764ba2',
    page: '#f8f9fa',
    surface: '#ffffff',
    tint: '#f0f4ff',
    chip: '#eceef2',
    text: '#333333',
    muted: '#5f6368',
    onPrimary: '#ffffff',
    hairline: '#e5e7eb',
    border: '#8d93a1',
    success: '#04694c',
    successTint: '#e3f7ee',
    warning: '#8a4205',
    warningTint: '#fef3d7',
    danger: '#b91c1c',
    dangerTint: '#fdeaea',
    backdrop: '#171717',
    veil: 'rgba(255, 255, 255, 0.18)',
};

export const gradient = [colors.primary, colors.accent];

export const tones = {
    info: { ink: colors.primary, fill: colors.tint, icon: 'information-circle' },
    success: { ink: colors.success, fill: colors.successTint, icon: 'checkmark-circle' },
    warning: { ink: colors.warning, fill: colors.warningTint, icon: 'warning' },
    danger: { ink: colors.danger, fill: colors.dangerTint, icon: 'alert-circle' },
    neutral: { ink: colors.muted, fill: colors.chip, icon: 'information-circle-outline' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { sm: 8, md: 12, lg: 16, pill: 22, sheet: 25, header: 30 };

// One family a weight: Android ignores fontWeight on a font loaded at run time.
export const fonts = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };

export const typeScale = {
    display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
    title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
    heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
    strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
    label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    micro: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15 },
};

export const shadows = {
    card: { boxShadow: '0 2px 8px rgba(20, 20, 60, 0.07)' },
    raised: { boxShadow: '0 4px 12px rgba(76, 86, 208, 0.35)' },
    overlay: { boxShadow: '0 3px 8px rgba(38, 38, 38, 0.2)' },
};

export const sizes = { touch: 44, control: 50, readingWidth: 720 };

export const pressedStyle = { opacity: 0.65 };
