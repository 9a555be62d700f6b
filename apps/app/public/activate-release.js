// The app comes to this page to activate a waiting service worker. A request that reaches the old worker
// while it stops postpones the activation by up to five minutes, and only this page makes none.

function returnToApp() {
  location.replace(sessionStorage.getItem('all-one/url-before-release') ?? '/');
}

const { waiting } = await navigator.serviceWorker.ready;
if (waiting) {
  waiting.addEventListener('statechange', returnToApp, { once: true });
  waiting.postMessage({ type: 'SKIP_WAITING' });
} else {
  returnToApp();
}
