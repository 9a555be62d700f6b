import { useState, type ReactNode } from 'react';
import { Button, IconButton, type Action } from '../buttons';
import { Icon } from '../icon';
import { ListRow } from '../list/list-row';
import { Text } from '../text';
import { usePalette } from '../theme/theme';
import { Sheet } from './sheet';

interface ActionSheetProps {
  readonly title: string;
  /** Falsy entries are skipped, so an entry can be conditional. Choosing one dismisses the sheet. */
  readonly actions: readonly (Action | false | null | undefined)[];
  readonly onDismiss: () => void;
}

function listDismissingActions({ actions, onDismiss }: ActionSheetProps): Action[] {
  return actions
    .filter((action) => !!action)
    .map((action) => ({
      ...action,
      onPress() {
        onDismiss();
        action.onPress();
      },
    }));
}

/** A menu. */
export function ActionSheet(props: ActionSheetProps): ReactNode {
  const palette = usePalette();
  return (
    <Sheet title={props.title} onDismiss={props.onDismiss}>
      {listDismissingActions(props).map(({ label, icon, isDestructive, onPress }) => (
        <ListRow
          key={label}
          title={label}
          tone={isDestructive ? 'error' : 'text'}
          leading={icon && <Icon name={icon} color={isDestructive ? palette.error : undefined} />}
          onPress={onPress}
        />
      ))}
    </Sheet>
  );
}

/** A question with a button per answer. The first is the prominent one. */
export function ConfirmSheet({
  message,
  cancelLabel = 'Cancel',
  ...props
}: ActionSheetProps & { message: string; cancelLabel?: string }): ReactNode {
  const footer = (
    <>
      {listDismissingActions(props).map((action, index) => (
        <Button key={action.label} mode={index === 0 ? 'contained' : 'outlined'} {...action} />
      ))}
      <Button label={cancelLabel} onPress={props.onDismiss} />
    </>
  );
  return (
    <Sheet padded title={props.title} onDismiss={props.onDismiss} footer={footer}>
      <Text variant="bodyLarge" tone="mutedText">
        {message}
      </Text>
    </Sheet>
  );
}

/** The three-dot button that opens an `ActionSheet`. */
export function MenuButton({
  label = 'More actions',
  ...props
}: Omit<ActionSheetProps, 'onDismiss'> & { label?: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="dots-vertical" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
