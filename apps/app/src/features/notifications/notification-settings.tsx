import { DEFAULT_LEAD_ID, describeLead } from '@all-one/domain/reminders';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile, ListRow, SectionHeader, spacing, useFormatter } from '../../ui';
import { useLead, useSetLead } from '../../ui/reminders/lead-hooks';
import { LeadPicker } from '../../ui/reminders/lead-picker';
import { PermissionNotice } from '../../ui/reminders/permission-notice';

export function NotificationSettings(): ReactNode {
  const { formatTime } = useFormatter();
  const lead = useLead(DEFAULT_LEAD_ID);
  const setLead = useSetLead(DEFAULT_LEAD_ID);
  if (lead === undefined) return null;
  const allDayLine = lead === null ? '' : `\nAll-day: ${describeLead(lead, true, formatTime).toLowerCase()}`;
  return (
    <>
      <SectionHeader title="Notifications" />
      <LeadPicker
        title="Default reminder"
        value={lead}
        isAllDay={false}
        onChange={setLead}
        renderButton={(valueText, openSheet) => (
          <ListRow
            title="Default reminder"
            subtitle={valueText + allDayLine}
            leading={<IconTile name="bell-outline" />}
            trailing={<Icon name="chevron-right" />}
            onPress={openSheet}
          />
        )}
      />
      <View style={styles.notice}>
        <PermissionNotice />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.lg } });
