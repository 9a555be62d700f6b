import type { RestAlert } from '@all-one/domain/fitness';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Vibration } from 'react-native';
import { useMutations } from '../../../ui';
import { useClockValue } from './use-clock-value';

/** A rest that ended longer ago did so while the app was suspended, and the system notification covered it. */
const MAX_ALERT_DELAY_MS = 3000;
const VIBRATION_PATTERN_MS = [0, 400, 200, 400];

/** Alerts once when a rest ends while the app is open. */
export function RestAlarm({ alert: { triggerAt, title } }: { alert: RestAlert }): null {
  const { showMessage } = useMutations();
  const isTimerVisible = usePathname() === '/fitness/session';
  const isDue = useClockValue((now) => now >= triggerAt && now < triggerAt + MAX_ALERT_DELAY_MS);

  const raiseAlert = useEffectEvent(() => {
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    if (!isTimerVisible) showMessage(title);
  });
  useEffect(() => {
    if (isDue) raiseAlert();
  }, [isDue]);
  return null;
}
