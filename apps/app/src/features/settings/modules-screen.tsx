import { MODULE_NAMES, setModuleHidden } from '@all-one/domain/modules';
import type { ReactNode } from 'react';
import { useCommandContext, useVisibleModules } from '../../services';
import { AccentProvider, IconTile, ListRow, Screen, ScrollBody, useMutations } from '../../ui';
import { MODULE_APPEARANCES } from '../../ui/modules';

export function ModulesScreen(): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const visibleModules = useVisibleModules();
  return (
    <Screen title="What you use" subtitle="Anything you hide keeps its data">
      <ScrollBody>
        {visibleModules &&
          MODULE_NAMES.map((name) => {
            const { label, description, icon } = MODULE_APPEARANCES[name];
            const isVisible = visibleModules.includes(name);
            return (
              <AccentProvider key={name} accent={name}>
                <ListRow
                  title={label}
                  subtitle={description}
                  leading={<IconTile name={icon} />}
                  selection={{ role: 'checkbox', isSelected: isVisible }}
                  onPress={() => transact(setModuleHidden(context, name, isVisible))}
                />
              </AccentProvider>
            );
          })}
      </ScrollBody>
    </Screen>
  );
}
