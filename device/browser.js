// What only a browser needs: see browser.web.js.

export const browserTextScale = 1;

export function useLeavePageWarning() {}

/** Props that mark a Text as German for screen readers. */
export const inGerman = { accessibilityLanguage: 'de' };
