/** Not NetInfo, which in Chromium ignores the `online` and `offline` events. */
export function subscribeToConnectivity(listener: () => void): void {
  for (const eventName of ['online', 'offline']) window.addEventListener(eventName, () => listener());
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) listener();
  });
}
