import { settingsEntity, updateSettings, type Settings } from '@all-one/domain/settings';
import type { ReactNode } from 'react';
import { useCommandContext, useSettings } from '../../services';
import { FormScreen, NumberField, useMutations, useValidatedForm } from '../../ui';

function TargetsForm({ settings }: { settings: Settings }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const form = useValidatedForm({
    validate: settingsEntity.validateFields,
    initialValues: settings,
    onSubmit: (_values, changes) => transact(updateSettings(context, changes)),
  });
  return (
    <FormScreen title="Nutrition targets" form={form}>
      <NumberField form={form} name="kcalTarget" label="Calories a day" suffix="kcal" isInteger autoFocus />
      <NumberField form={form} name="proteinTarget" label="Protein a day" suffix="g" isInteger />
    </FormScreen>
  );
}

export function TargetsScreen(): ReactNode {
  const settings = useSettings();
  return settings && <TargetsForm settings={settings} />;
}
