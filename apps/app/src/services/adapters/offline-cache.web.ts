export function enableOfflineStart(): void {
  // The service worker is generated from the production export.
  if (!__DEV__) void navigator.serviceWorker?.register('/service-worker.js');
}
