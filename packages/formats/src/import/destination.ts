import { normalizeText } from '@all-one/domain/common';
import { type CreateOperation, type RecordRef, type RowMetadata } from '@all-one/sync';
import type { PlanBuilder } from './plan-builder.ts';

type Destination = RowMetadata & { readonly name: string };

/**
 * Offers the budgets, calendars or lists in `items`, and `creation` as a new one unless the user has one of
 * that name. The default is never an item that a friend owns, so history is not shared by accident.
 */
export function chooseDestination(
  plan: PlanBuilder,
  label: string,
  items: readonly Destination[],
  creation?: CreateOperation,
): RecordRef {
  const ownItems = items.filter(({ ownerId }) => ownerId === plan.environment.context.userId);
  const newName = String(creation?.fields.name);
  const suggestion = creation
    ? (ownItems.find(
        ({ name, id }) => id === creation.id || normalizeText(name) === normalizeText(newName),
      ) ?? creation)
    : (ownItems.find(({ id }) => id === 'default') ?? ownItems[0]!);

  const choices = items.map(({ spaceId, name }) => ({ value: spaceId, label: name }));
  if (suggestion === creation) choices.push({ value: creation.spaceId, label: `${newName} (new)` });
  const spaceId = plan.offerOption({ name: 'destination', label, choices, value: suggestion.spaceId });

  const destination = items.find((item) => item.spaceId === spaceId) ?? suggestion;
  if (destination === creation) plan.addSetup(creation);
  return destination;
}
