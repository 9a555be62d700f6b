/** Every open tab holds this lock in shared mode. */
const OPEN_TAB_LOCK_NAME = 'all-one/open-tab';
/** Read by `public/activate-release.js`. */
const RETURN_URL_KEY = 'all-one/url-before-release';
const UPDATE_CHECK_INTERVAL_MS = 3_600_000;

/** Activating a release deletes the previous one's files, which another open tab could still need. */
async function activateWaitingRelease({ waiting }: ServiceWorkerRegistration): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  if (!waiting || held.filter(({ name }) => name === OPEN_TAB_LOCK_NAME).length > 1) return;
  sessionStorage.setItem(RETURN_URL_KEY, location.href);
  location.replace('/activate-release.html');
}

async function checkForRelease(): Promise<void> {
  // It rejects while offline, and the next check repeats it.
  if (!document.hidden) await (await navigator.serviceWorker.ready).update().catch(() => {});
}

/** A release downloads in the background and takes over at the next launch, when no text is being typed. */
export function enableOfflineStart(): void {
  // The service worker is generated from the production export.
  if (__DEV__ || !navigator.serviceWorker) return;
  void navigator.locks.request(OPEN_TAB_LOCK_NAME, { mode: 'shared' }, () => new Promise(() => {}));
  // Registration fails on a lost connection or by the browser's policy. The next launch repeats it.
  navigator.serviceWorker
    .register('/service-worker.js')
    .then(activateWaitingRelease)
    .catch(() => {});
  document.addEventListener('visibilitychange', checkForRelease);
  setInterval(checkForRelease, UPDATE_CHECK_INTERVAL_MS);
}
