import { createStore } from 'zustand/vanilla';

/** A stand-in for the phone's scheduler. It shows a reminder only when a test calls `deliverDue`. */
export function createFakeNotificationSystem(initialPermission = 'granted') {
  const permission = createStore(() => initialPermission);
  const remindersById = new Map();
  const system = {
    delivered: [],
    promptCount: 0,
    scheduleCount: 0,
    setPermission: permission.setState,
    listPending: () => [...remindersById.values()].sort((left, right) => left.triggerAt - right.triggerAt),
    deliverDue(now) {
      for (const [id, reminder] of remindersById) {
        if (reminder.triggerAt > now) continue;
        remindersById.delete(id);
        system.delivered.push(reminder);
      }
    },

    permission: { getSnapshot: permission.getState, subscribe: permission.subscribe },
    async requestPermission() {
      system.promptCount += 1;
      permission.setState('granted');
    },
    listScheduledIds: async () => [...remindersById.keys()],
    async scheduleReminder(id, reminder) {
      system.scheduleCount += 1;
      remindersById.set(id, reminder);
    },
    cancelReminder: async (id) => void remindersById.delete(id),
    clearNotifications: async () => remindersById.clear(),
  };
  return system;
}
