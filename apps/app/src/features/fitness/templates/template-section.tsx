import {
  TEMPLATE_CONTENT,
  templateEntity,
  type WorkoutSource,
  type WorkoutTemplate,
} from '@all-one/domain/fitness';
import { createRecord } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { useCommandContext } from '../../../services';
import {
  Button,
  IconTile,
  ListRow,
  NameSheet,
  openRecord,
  SectionHeader,
  Text,
  useMutations,
  type ListRowProps,
} from '../../../ui';
import { useBlocks } from '../../../ui/fitness/workout-hooks';
import { SwipeRow } from '../../../ui/list/swipe-row';
import { useDeleteTemplate } from './template-hooks';

export function TemplateRow({
  template,
  ...props
}: { template: WorkoutTemplate } & Pick<ListRowProps, 'onPress' | 'endControl'>): ReactNode {
  const blocks = useBlocks(TEMPLATE_CONTENT, template);
  const exerciseNames = blocks && (blocks.map(({ name }) => name).join(', ') || 'No exercises yet');
  return (
    <ListRow
      title={template.name}
      subtitle={
        <Text tone="mutedText" numberOfLines={1}>
          {exerciseNames}
        </Text>
      }
      leading={<IconTile name="clipboard-text-outline" />}
      {...props}
    />
  );
}

export function StartButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  return <Button compact label="Start" accessibilityLabel={`Start ${name}`} onPress={onPress} />;
}

function DeletableTemplateRow({
  template,
  onStart,
}: {
  template: WorkoutTemplate;
  onStart: () => void;
}): ReactNode {
  return (
    <SwipeRow onDelete={useDeleteTemplate(template)}>
      <TemplateRow
        template={template}
        endControl={<StartButton name={template.name} onPress={onStart} />}
        onPress={() => openRecord('/fitness/template', template)}
      />
    </SwipeRow>
  );
}

function NewTemplateRow({ isFirst }: { isFirst: boolean }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const [isNaming, setIsNaming] = useState(false);

  async function createTemplate(name: string): Promise<boolean> {
    const template = createRecord(context, templateEntity, { name });
    const isSaved = await transact([template]);
    if (isSaved) openRecord('/fitness/template', template);
    return isSaved;
  }

  return (
    <>
      <ListRow
        title="New template"
        tone="accent"
        subtitle={isFirst && 'Save a routine to repeat or schedule.'}
        leading={<IconTile name="plus" />}
        onPress={() => setIsNaming(true)}
      />
      {isNaming && (
        <NameSheet
          title="New template"
          submitLabel="Create"
          onSubmit={createTemplate}
          onDismiss={() => setIsNaming(false)}
        />
      )}
    </>
  );
}

interface TemplateSectionProps {
  readonly templates: readonly WorkoutTemplate[];
  readonly onStart: (source: WorkoutSource) => void;
}

export function TemplateSection({ templates, onStart }: TemplateSectionProps): ReactNode {
  return (
    <>
      <SectionHeader title="Templates" />
      {templates.map((template) => (
        <DeletableTemplateRow
          key={template.id}
          template={template}
          onStart={() => onStart({ type: 'template', template })}
        />
      ))}
      <NewTemplateRow isFirst={templates.length === 0} />
    </>
  );
}
