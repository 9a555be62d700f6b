import {
  renameTemplate,
  selectPlannedWorkouts,
  TEMPLATE_CONTENT,
  templateEntity,
  type WorkoutTemplate,
} from '@all-one/domain/fitness';
import { useState, type ReactNode } from 'react';
import { useQuery } from '../../../services';
import {
  Button,
  HStack,
  MenuButton,
  NameSheet,
  navigateBack,
  openRecord,
  RecordLoader,
  Screen,
  useMutations,
  VStack,
} from '../../../ui';
import { useWorkoutStarter } from '../../../ui/fitness/use-workout-starter';
import { useBlocks } from '../../../ui/fitness/workout-hooks';
import { ContentEditor } from '../editor/content-editor';
import { useDeleteTemplate } from './template-hooks';

function TemplateMenu({ template }: { template: WorkoutTemplate }): ReactNode {
  const { transact } = useMutations();
  const plans = useQuery(selectPlannedWorkouts());
  const deleteTemplate = useDeleteTemplate(template);
  const [isRenaming, setIsRenaming] = useState(false);

  function deleteAndClose(): void {
    navigateBack();
    deleteTemplate();
  }

  return (
    <>
      <MenuButton
        title={template.name}
        actions={[
          { label: 'Rename', icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
          {
            label: 'Delete template',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteAndClose,
          },
        ]}
      />
      {isRenaming && (
        <NameSheet
          title="Rename template"
          initialName={template.name}
          onSubmit={(name) => transact(renameTemplate(template, plans ?? [], name))}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

function TemplateEditor({ template }: { template: WorkoutTemplate }): ReactNode {
  const blocks = useBlocks(TEMPLATE_CONTENT, template);
  const starter = useWorkoutStarter();
  const footer = (
    <HStack gap="sm">
      <Button label="Schedule" onPress={() => openRecord('/fitness/schedule-template', template)} />
      <VStack fill>
        <Button
          mode="contained"
          label="Start workout"
          onPress={() => starter.requestStart({ type: 'template', template })}
        />
      </VStack>
    </HStack>
  );
  return (
    <Screen
      title={template.name}
      subtitle="Template · saved as you go"
      headerActions={<TemplateMenu template={template} />}
      footer={Boolean(blocks?.length) && footer}
    >
      {blocks && <ContentEditor mode="template" parent={template} blocks={blocks} />}
      {starter.sheet}
    </Screen>
  );
}

export function TemplateScreen(): ReactNode {
  return (
    <RecordLoader entity={templateEntity}>
      {(template) => <TemplateEditor template={template} />}
    </RecordLoader>
  );
}
