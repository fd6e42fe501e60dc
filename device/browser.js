// What only a browser needs: see browser.web.js.

export const browserTextScale = 1;

export function useLeavePageWarning() {}
