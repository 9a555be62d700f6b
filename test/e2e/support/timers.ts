const SNACKBAR_DURATION_MS = 5000;

/** Stops the page's later timers of exactly `delayMs` from firing, until it loads again. */
export function suspendTimers(page, delayMs) {
  return page.evaluate((suspendedDelayMs) => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delay, ...parameters) =>
      setTimeout(delay === suspendedDelayMs ? () => {} : callback, delay, ...parameters);
  }, delayMs);
}

/** Call before an action whose snackbar the test taps, so that a slow machine cannot miss it. */
export function keepSnackbarsOpen(page) {
  return suspendTimers(page, SNACKBAR_DURATION_MS);
}
