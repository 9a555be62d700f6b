import type { ModuleName } from '@all-one/domain/modules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AccentProvider, Chip, HStack, Text, VStack } from '../../ui';
import { MODULE_APPEARANCES } from '../../ui/modules';

const SHORTCUT_LABELS: Partial<Record<ModuleName, string>> = {
  plan: 'Add a task',
  calendar: 'Open the calendar',
  fitness: 'Log a workout',
  meals: 'Plan meals',
  shopping: 'Make a list',
  watch: 'Pick a film',
};

/** Shortcuts to the modules that have no card today. On a day with no cards they lead the screen. */
export function FirstSteps({
  modules,
  isLeading,
}: {
  modules: readonly ModuleName[];
  isLeading?: boolean;
}): ReactNode {
  return (
    <VStack gap="md">
      {isLeading && (
        <VStack gap="xs">
          <Text variant="titleLarge">A clear day</Text>
          <Text variant="bodyLarge" tone="mutedText">
            Start anywhere, and your day fills in here. Or add anything in one line: “12.50 lunch”, “dentist
            tue 3pm”.
          </Text>
        </VStack>
      )}
      <HStack wrap gap="sm">
        {modules.map((module) => (
          <AccentProvider key={module} accent={module}>
            <Chip
              label={SHORTCUT_LABELS[module] ?? MODULE_APPEARANCES[module].label}
              icon={MODULE_APPEARANCES[module].icon}
              onPress={() => router.navigate(`/${module}`)}
            />
          </AccentProvider>
        ))}
      </HStack>
    </VStack>
  );
}
