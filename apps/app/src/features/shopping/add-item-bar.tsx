import { formatCount, MAX_NAME_LENGTH } from '@all-one/domain/common';
import {
  addShoppingItems,
  getProductKey,
  indexItems,
  parseItem,
  parseItemLines,
  suggestProducts,
  type ItemDraft,
  type ShoppingItem,
  type ShoppingTarget,
} from '@all-one/domain/shopping';
import {
  useDeferredValue,
  useEffect,
  useState,
  type ComponentRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useCommandContext } from '../../services';
import { AddBar, Text, useMutations } from '../../ui';
import { SuggestionStrip } from '../../ui/suggestion-strip';

const STATUS_DURATION_MS = 4000;

/** Confirms an addition, because the item's aisle may be scrolled out of view. */
function describeAddition(drafts: readonly ItemDraft[], items: readonly ShoppingItem[]): string {
  if (drafts.length > 1) return `${formatCount(drafts.length, 'item')} added`;
  const { name, quantity } = drafts[0]!;
  const item = indexItems(items).get(getProductKey(name));
  if (!item) return `${name} added`;
  if (item.checked) return `${item.name} back on the list`;
  return quantity === '' ? `${item.name} already on the list` : `${item.name} changed to ${quantity}`;
}

interface AddItemBarProps {
  readonly target: ShoppingTarget;
  readonly inputRef: RefObject<ComponentRef<typeof TextInput> | null>;
  readonly onAdded: () => void;
}

export function AddItemBar({ target, inputRef, onAdded }: AddItemBarProps): ReactNode {
  const context = useCommandContext();
  const { transactInChunks, showMessage } = useMutations();
  const [text, setText] = useState('');
  const [status, setStatus] = useState('');
  const [isEditing, setIsEditing] = useState(false);
  const { name: typedName = '', quantity = '' } = parseItem(text) ?? {};
  const searchedName = useDeferredValue(typedName);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setIsEditing(false));
    return () => subscription.remove();
  }, []);
  useEffect(() => {
    const timer = setTimeout(() => setStatus(''), STATUS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [status]);

  async function addItems(input: string, drafts = parseItemLines(input)): Promise<void> {
    inputRef.current?.focus();
    if (drafts.length === 0) return;
    if (drafts.some(({ name }) => name.length > MAX_NAME_LENGTH)) {
      setText(input);
      return showMessage(`Use at most ${MAX_NAME_LENGTH} characters for an item.`);
    }
    // Cleared before the write, so that typing the next item can start at once.
    setText('');
    if (!(await transactInChunks(addShoppingItems(context, target, drafts)))) return setText(input);
    setStatus(describeAddition(drafts, target.items));
    onAdded();
  }

  function handleChangeText(changedText: string): void {
    const hasNewLineBreak = changedText.includes('\n') && !text.includes('\n');
    // A hardware Return key inserts a line break at the cursor; any other line break was pasted.
    if (hasNewLineBreak) void addItems(changedText.replace('\n', '') === text ? text : changedText);
    else setText(changedText);
  }

  return (
    <>
      {status !== '' && (
        <Text aria-live="polite" variant="labelLarge" tone="mutedText" numberOfLines={1}>
          {status}
        </Text>
      )}
      {(isEditing || text !== '') && (
        <SuggestionStrip
          suggestions={suggestProducts(target.products, target.items, searchedName)}
          onSelect={({ name }) => addItems(text, [{ name, quantity }])}
        />
      )}
      <AddBar
        ref={inputRef}
        label="Add an item"
        // A single-line input would replace pasted line breaks with spaces.
        multiline
        numberOfLines={1}
        value={text}
        onChangeText={handleChangeText}
        onFocus={() => setIsEditing(true)}
        onAdd={() => addItems(text)}
      />
    </>
  );
}
