/** A phone's own keyboard navigation activates every kind of control. */
export function useControlKeys(): void {}
