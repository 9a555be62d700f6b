/** A browser names itself in its own User-Agent. */
export const DEVICE_HEADERS: Record<string, string> = {};
