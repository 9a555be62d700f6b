import type { InvitePreview, OpenInvite } from '@all-one/domain/invites';

export interface InviteLink {
  readonly id: string;
  readonly url: string;
}

/** Every method needs the server, and rejects with an `ApiError`. */
export interface Invites {
  listInvites(): Promise<readonly OpenInvite[]>;
  /** With `spaceId`, accepting the invite also shares that item. */
  createInvite(spaceId: string | null): Promise<InviteLink>;
  withdrawInvite(id: string): Promise<void>;
  previewInvite(token: string): Promise<InvitePreview>;
  acceptInvite(token: string): Promise<InvitePreview>;
}
