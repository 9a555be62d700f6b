/** Longer than the delays after which the app schedules reminders, and then shows those that are due. */
const SCHEDULING_DELAY_MS = 5000;

/**
 * Replaces the Notification API, whose prompt and notifications a headless browser cannot show.
 * `answer` is what the user replies to the prompt.
 */
export function installNotificationApi(page, options) {
  return page.addInitScript(({ permission = 'default', answer }) => {
    window.Notification = class extends EventTarget {
      static permission = permission;
      static promptCount = 0;
      static shown = [];

      static async requestPermission() {
        this.promptCount += 1;
        this.permission = answer;
        return answer;
      }

      constructor(title, { body }) {
        super();
        this.text = `${title}: ${body}`;
        Notification.shown.push(this);
      }

      close() {}
    };
  }, options);
}

export function listShownNotifications(page) {
  return page.evaluate(() => Notification.shown.map(({ text }) => text));
}

/** Runs the page's pending timers before and after moving its clock to `time`. */
export async function advanceClockTo(page, time) {
  await page.clock.runFor(SCHEDULING_DELAY_MS);
  await page.clock.setSystemTime(time);
  await page.clock.runFor(SCHEDULING_DELAY_MS);
}
