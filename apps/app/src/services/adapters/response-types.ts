// Apart from the adapters, which start with the app, so that these types are built at the first request.
import { signedInDeviceType } from '@all-one/domain/account';
import { inviteTokenType, openInviteType } from '@all-one/domain/invites';
import { profileType } from '@all-one/domain/social';
import { titleDetailType, titleSummaryType } from '@all-one/domain/titles';
import { type } from 'arktype';

export const profileSearchType = type({ profile: profileType.or('null') });
export const deviceListType = type({ devices: signedInDeviceType.array() });
export const inviteListType = type({ invites: openInviteType.array() });
export const createdInviteType = type({ id: 'string', token: inviteTokenType });
export const nonceResponseType = type({ nonce: 'string' });
export const redirectResponseType = type({ url: /^https?:/, verifier: 'string' });
export const titleSearchType = type({ titles: titleSummaryType.array() });
export const titleLookupType = type({ title: titleDetailType.or('null') });
