import type { OpenInvite } from '@all-one/domain/invites';
import { useEffect, useState } from 'react';
import { useIsOffline, useServices, type InviteLink } from '../../services';
import { describeInviteFailure } from './invite-failures';

interface InviteLinks {
  readonly openInvites: readonly OpenInvite[];
  /** The link created last on this screen. Earlier ones cannot be shown again. */
  readonly newLink: InviteLink | null;
  readonly isPending: boolean;
  readonly failureMessage: string | null;
  readonly createLink: (spaceId: string | null) => void;
  readonly withdrawLink: (id: string) => void;
}

export function useInviteLinks(): InviteLinks {
  const { invites } = useServices();
  const isOffline = useIsOffline();
  const [openInvites, setOpenInvites] = useState<readonly OpenInvite[]>([]);
  const [newLink, setNewLink] = useState<InviteLink | null>(null);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>();

  // `isOffline` repeats the request when the connection returns.
  useEffect(() => {
    invites
      .listInvites()
      .then(setOpenInvites)
      .then(() => setError(null), setError);
  }, [invites, isOffline]);

  function trackChange(change: Promise<void>): void {
    setIsPending(true);
    setError(null);
    void change
      .then(() => invites.listInvites())
      .then(setOpenInvites, setError)
      .finally(() => setIsPending(false));
  }

  return {
    openInvites,
    newLink,
    isPending,
    failureMessage: error ? describeInviteFailure(error) : null,
    createLink: (spaceId) => trackChange(invites.createInvite(spaceId).then(setNewLink)),
    withdrawLink: (id) =>
      trackChange(
        invites.withdrawInvite(id).then(() => setNewLink((link) => (link?.id === id ? null : link))),
      ),
  };
}
