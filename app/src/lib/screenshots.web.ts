/** A browser gives a page no say over screenshots. */
export function useBlockScreenshots(): void {}
