/** On a phone, a gesture already cancels the press under it when it activates. */
export function cancelPress(): void {}
