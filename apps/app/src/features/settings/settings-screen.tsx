import { updateSettings, type Settings } from '@all-one/domain/settings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommandContext, useSession, useSettings } from '../../services';
import {
  Icon,
  IconTile,
  ListRow,
  ProfileRow,
  Screen,
  ScrollBody,
  SectionHeader,
  SegmentedControl,
  spacing,
  useMutations,
  type IconName,
} from '../../ui';
import { useNutritionLabel } from '../../ui/meals/nutrients';
import { usePersonalBudget } from './use-personal-budget';

interface UnitRowProps<Name extends 'weightUnit' | 'distanceUnit'> {
  readonly title: string;
  readonly icon: IconName;
  readonly name: Name;
  readonly units: readonly Settings[Name][];
  readonly settings: Settings;
}

function UnitRow<Name extends 'weightUnit' | 'distanceUnit'>({
  title,
  icon,
  name,
  units,
  settings,
}: UnitRowProps<Name>): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const options = units.map((unit) => ({ value: unit, label: unit }));
  return (
    <ListRow
      title={title}
      leading={<IconTile name={icon} />}
      endControl={
        <View style={styles.units}>
          <SegmentedControl
            label={title}
            options={options}
            value={settings[name]}
            onChange={(unit) => transact(updateSettings(context, { [name]: unit }))}
          />
        </View>
      }
    />
  );
}

function TargetsRow({ settings: { kcalTarget, proteinTarget } }: { settings: Settings }): ReactNode {
  const targetsLabel = useNutritionLabel({ kcal: kcalTarget, proteinG: proteinTarget });
  return (
    <ListRow
      title="Nutrition targets"
      subtitle={targetsLabel || 'Not set'}
      leading={<IconTile name="target" />}
      trailing={<Icon name="chevron-right" />}
      onPress={() => router.navigate('/settings/targets')}
    />
  );
}

/** Other features' rows, which this feature may not import. */
interface SettingsScreenProps {
  readonly notificationSettings: ReactNode;
  readonly accountActions: ReactNode;
}

export function SettingsScreen({ notificationSettings, accountActions }: SettingsScreenProps): ReactNode {
  const { profile, email } = useSession();
  const settings = useSettings();
  const budget = usePersonalBudget();
  return (
    <Screen title="Settings">
      {settings && budget && (
        <ScrollBody>
          <ListRow
            title="What you use"
            subtitle="Hide the parts that you don't need"
            leading={<IconTile name="view-grid-outline" />}
            trailing={<Icon name="chevron-right" />}
            onPress={() => router.navigate('/settings/modules')}
          />
          <ListRow
            title="Currency"
            subtitle={budget.currency}
            leading={<IconTile name="cash-multiple" />}
            trailing={<Icon name="chevron-right" />}
            onPress={() => router.navigate('/settings/currency')}
          />
          <TargetsRow settings={settings} />
          <UnitRow title="Weight" icon="weight" name="weightUnit" units={['kg', 'lb']} settings={settings} />
          <UnitRow
            title="Distance"
            icon="map-marker-distance"
            name="distanceUnit"
            units={['km', 'mi']}
            settings={settings}
          />
          {notificationSettings}
          <SectionHeader title="Your data" />
          <ListRow
            title="Import"
            subtitle="From your bank, another app or a backup"
            leading={<IconTile name="file-import-outline" />}
            trailing={<Icon name="chevron-right" />}
            onPress={() => router.navigate('/import')}
          />
          <ListRow
            title="Export"
            subtitle="A backup, spreadsheets and calendars"
            leading={<IconTile name="file-export-outline" />}
            trailing={<Icon name="chevron-right" />}
            onPress={() => router.navigate('/export')}
          />
          <ListRow
            title="Recently deleted"
            subtitle="Bring back anything from the last 30 days"
            leading={<IconTile name="delete-restore" />}
            trailing={<Icon name="chevron-right" />}
            onPress={() => router.navigate('/settings/deleted')}
          />
          <SectionHeader title="Account" />
          <ProfileRow profile={profile} subtitle={`@${profile.handle}\n${email}`} />
          {accountActions}
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ units: { marginRight: spacing.sm } });
