/** Runs work that must not delay what a tap has just changed on screen. */
export const afterPaint = (work) => requestAnimationFrame(() => setTimeout(work));
