import { MODULE_NAMES, type ModuleName } from '@all-one/domain/modules';
import { router, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVisibleModules } from '../services';
import { AccentProvider, Icon, radius, spacing, Text, Touchable, usePalette, type IconName } from '../ui';
import { getModuleName } from './route-accent';

interface Tab {
  readonly label: string;
  readonly href: string;
  readonly accent: ModuleName | 'home';
  readonly icon: IconName;
  readonly selectedIcon: IconName;
}

const TABS: readonly Tab[] = [
  { label: 'Home', href: '/', accent: 'home', icon: 'home-variant-outline', selectedIcon: 'home-variant' },
  {
    label: 'Plan',
    href: '/plan',
    accent: 'plan',
    icon: 'check-circle-outline',
    selectedIcon: 'check-circle',
  },
  { label: 'Money', href: '/money', accent: 'money', icon: 'wallet-outline', selectedIcon: 'wallet' },
  { label: 'Fitness', href: '/fitness', accent: 'fitness', icon: 'dumbbell', selectedIcon: 'dumbbell' },
  { label: 'More', href: '/more', accent: 'home', icon: 'view-grid-outline', selectedIcon: 'view-grid' },
];

const CALENDAR_TAB: Tab = {
  label: 'Calendar',
  href: '/calendar',
  accent: 'calendar',
  icon: 'calendar-month-outline',
  selectedIcon: 'calendar-month',
};

/** Screens that belong to a tab with another name. Any other screen belongs to More. */
const PARENT_TAB_HREFS: Readonly<Record<string, string>> = {
  index: '/',
  search: '/',
  week: '/',
  calendar: '/plan',
};

/** Calendar takes Plan's tab when only Plan is hidden. */
function listTabs(visibleModules: readonly ModuleName[]): Tab[] {
  return TABS.map((tab) =>
    tab.accent === 'plan' && !visibleModules.includes('plan') ? CALENDAR_TAB : tab,
  ).filter(({ accent }) => accent === 'home' || visibleModules.includes(accent));
}

function openTab(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

function TabButton({
  tab,
  isSelected,
  isRail,
}: {
  tab: Tab;
  isSelected: boolean;
  isRail: boolean;
}): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      isRounded
      role="tab"
      aria-selected={isSelected}
      onPress={() => openTab(tab.href)}
      style={[styles.tab, !isRail && styles.barTab]}
    >
      <>
        <View
          style={[
            styles.indicator,
            { backgroundColor: isSelected ? palette.accentContainer : palette.background },
          ]}
        >
          <Icon
            name={isSelected ? tab.selectedIcon : tab.icon}
            size={24}
            color={isSelected ? palette.accent : undefined}
          />
        </View>
        <Text
          variant="labelMedium"
          tone={isSelected ? 'text' : 'mutedText'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {tab.label}
        </Text>
      </>
    </Touchable>
  );
}

export function NavigationBar({ isRail }: { isRail: boolean }): ReactNode {
  const palette = usePalette();
  const tabs = listTabs(useVisibleModules() ?? MODULE_NAMES);
  const moduleName = getModuleName(useSegments());
  const selectedHref =
    tabs.find(({ href }) => href === `/${moduleName}` || href === PARENT_TAB_HREFS[moduleName])?.href ??
    '/more';
  return (
    <View role="navigation" style={isRail && styles.railLandmark}>
      <View role="tablist" style={[isRail ? styles.rail : styles.bar, { borderColor: palette.divider }]}>
        {tabs.map((tab) => (
          <AccentProvider key={tab.href} accent={tab.accent}>
            <TabButton tab={tab} isSelected={tab.href === selectedHref} isRail={isRail} />
          </AccentProvider>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  railLandmark: { flexDirection: 'row' },
  rail: { width: 88, paddingTop: spacing.lg, gap: spacing.sm, borderRightWidth: StyleSheet.hairlineWidth },
  tab: { alignItems: 'center', paddingVertical: spacing.sm, gap: 2, borderRadius: radius.md },
  barTab: { flex: 1 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
