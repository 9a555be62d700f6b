/** Only the web build must cache its own code. A phone has it installed. */
export function enableOfflineStart(): void {}
