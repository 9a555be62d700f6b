import {
  handleType,
  normalizeHandle,
  sendFriendRequest,
  type Friendship,
  type Profile,
} from '@all-one/domain/social';
import { validateWith, type FieldIssue } from '@all-one/sync';
import { type } from 'arktype';
import { useState, type ReactNode } from 'react';
import { ApiError, useCommandContext, useServices } from '../../services';
import { FormSheet, ParsedField, ProfileRow, useFieldValue, useMutations, useValidatedForm } from '../../ui';

const formType = type({ handle: handleType });

function buildIssue(message: string): FieldIssue {
  return { field: 'handle', message };
}

function describeSearchFailure(error: unknown): FieldIssue {
  const isThrottled = error instanceof ApiError && error.code === 'TOO_MANY_ATTEMPTS';
  return buildIssue(isThrottled ? 'Too many searches. Wait a few minutes.' : 'Search needs a connection');
}

/** The first submit finds the person, and the second sends the request. */
export function AddFriendSheet({
  friendships,
  onDismiss,
}: {
  friendships: readonly Friendship[];
  onDismiss: () => void;
}): ReactNode {
  const { accounts } = useServices();
  const context = useCommandContext();
  const { transact } = useMutations();
  const [foundProfile, setFoundProfile] = useState<Profile | null>(null);

  function showResult(profile: Profile | null): FieldIssue | false {
    if (!profile) return buildIssue('No one has that handle');
    if (profile.id === context.userId) return buildIssue("That's your own handle");
    const status = friendships.find(({ id }) => id === profile.id)?.status;
    if (status === 'accepted') return buildIssue(`You and ${profile.displayName} are already friends`);
    if (status === 'outgoing') return buildIssue(`You've already asked ${profile.displayName}`);
    setFoundProfile(profile);
    return false;
  }

  const form = useValidatedForm({
    validate: (input) => validateWith(formType, input),
    initialValues: { handle: '' },
    onSubmit: ({ handle }) =>
      foundProfile?.handle === handle
        ? transact(sendFriendRequest(context, foundProfile))
        : accounts.findProfile(handle).then(showResult, describeSearchFailure),
  });
  const typedHandle = useFieldValue(form, 'handle');
  const match = foundProfile?.handle === typedHandle ? foundProfile : null;

  return (
    <FormSheet
      title="Add friend"
      form={form}
      submitLabel={match ? 'Send request' : 'Search'}
      onDismiss={onDismiss}
    >
      <ParsedField
        form={form}
        name="handle"
        label="Handle"
        hint="Type their whole handle"
        parseText={normalizeHandle}
        formatValue={String}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        autoFocus
      />
      {match && <ProfileRow profile={match} />}
    </FormSheet>
  );
}
