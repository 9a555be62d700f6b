import {
  accountType,
  identityProofType,
  profileFormType,
  registrationType,
  serverConfigType,
  signedInDeviceType,
} from '@all-one/domain/account';
import { invitePreviewType, openInviteType } from '@all-one/domain/invites';
import { profileType } from '@all-one/domain/social';
import { titleDetailType, titleSummaryType } from '@all-one/domain/titles';
import { passwordChangeType } from '@all-one/server/accounts/account-routes';
import * as auth from '@all-one/server/accounts/auth-routes';
import { deviceParamsType } from '@all-one/server/accounts/device-routes';
import * as providers from '@all-one/server/accounts/social-sign-in-routes';
import * as invites from '@all-one/server/invites/invite-routes';
import * as push from '@all-one/server/push/push-routes';
import * as social from '@all-one/server/social/social-routes';
import * as titles from '@all-one/server/titles/title-routes';
import { syncRequestType, syncResponseType } from '@all-one/sync';
import { type, type Type } from 'arktype';

export interface RouteDescription {
  readonly summary: string;
  /** Needs no `Authorization` header. */
  readonly isPublic?: boolean;
  readonly issuesToken?: boolean;
  readonly path?: Type;
  readonly query?: Type;
  readonly body?: Type;
  readonly bodyMediaType?: string;
  /** The JSON of a 200. An empty object by default. */
  readonly response?: Type;
  /** For a route whose success is not JSON. */
  readonly otherResponse?: { readonly status: number; readonly description: string };
}

const SIGN_IN = { isPublic: true, issuesToken: true };
const CALLBACK = {
  summary: "Receive a provider's redirect",
  isPublic: true,
  path: providers.providerType,
  otherResponse: { status: 303, description: 'A redirect to `returnUrl`, with `code` or `error`' },
};

export const ROUTE_DESCRIPTIONS: Readonly<Record<string, RouteDescription>> = {
  'GET /health': {
    summary: 'Check the server and its database',
    isPublic: true,
    response: type({ status: "'ok'" }),
  },
  'GET /api/config': {
    summary: "Get the server's public settings",
    isPublic: true,
    response: serverConfigType,
  },

  'POST /api/auth/email-otp/send-verification-otp': {
    summary: 'Mail a sign-in code',
    isPublic: true,
    body: auth.addressType,
  },
  'POST /api/auth/sign-in/email-otp': {
    summary: 'Sign in or up with a code',
    ...SIGN_IN,
    body: auth.codeSignInType,
  },
  'POST /api/auth/sign-in/email': {
    summary: 'Sign in with a password',
    ...SIGN_IN,
    body: auth.passwordSignInType,
  },
  'POST /api/auth/reset-password': {
    summary: 'Set a new password with a sign-in code',
    ...SIGN_IN,
    body: auth.passwordResetType.merge(auth.codeSignInType),
  },
  'POST /api/auth/sign-in/redirect': {
    summary: "Start a sign-in on a provider's page",
    isPublic: true,
    body: providers.redirectSignInType,
    response: type({ url: 'string', verifier: 'string' }),
  },
  'GET /api/auth/callback/:provider': { ...CALLBACK, query: providers.callbackType },
  'POST /api/auth/callback/:provider': {
    ...CALLBACK,
    body: providers.callbackType,
    bodyMediaType: 'application/x-www-form-urlencoded',
  },
  'POST /api/auth/sign-in/handoff': {
    summary: "Sign in with the callback's code",
    ...SIGN_IN,
    body: providers.handoffType,
  },
  'POST /api/auth/sign-in/nonce': {
    summary: 'Get a single-use nonce for an ID token',
    isPublic: true,
    response: type({ nonce: 'string' }),
  },
  'POST /api/auth/sign-in/id-token': {
    summary: "Sign in with a provider's ID token",
    ...SIGN_IN,
    body: providers.idTokenSignInType,
  },
  'POST /api/auth/sign-out': { summary: 'End this session' },

  'GET /api/account': { summary: 'Get the account', response: accountType },
  'POST /api/account': { summary: 'Finish signing up', body: registrationType, response: accountType },
  'DELETE /api/account': { summary: 'Delete the account', body: identityProofType },
  'PUT /api/account/profile': {
    summary: 'Change the name and handle',
    body: profileFormType,
    response: accountType,
  },
  'PUT /api/account/password': {
    summary: 'Change the password and end other sessions',
    body: passwordChangeType,
    response: accountType,
  },
  'POST /api/account/confirmation-code': { summary: 'Mail a code that proves identity' },
  'GET /api/account/devices': {
    summary: 'List the signed-in devices',
    response: type({ devices: signedInDeviceType.array() }),
  },
  'DELETE /api/account/devices/:id': { summary: 'Sign a device out', path: deviceParamsType },
  'DELETE /api/account/other-devices': { summary: 'Sign every other device out' },
  'POST /api/push-tokens': { summary: "Register this session's push token", body: push.registrationType },

  'POST /api/sync': {
    summary: 'Upload transactions and download changes',
    body: syncRequestType,
    response: syncResponseType,
  },
  'GET /api/sync/socket': {
    summary: 'Open the sync socket',
    isPublic: true,
    otherResponse: { status: 101, description: 'A WebSocket of `ClientMessage` and `ServerMessage`' },
  },

  'GET /api/profiles': {
    summary: 'Find a user by exact handle',
    query: social.searchType,
    response: type({ profile: profileType.or('null') }),
  },
  'GET /api/invites': { summary: 'List open invites', response: type({ invites: openInviteType.array() }) },
  'POST /api/invites': {
    summary: 'Create an invite',
    body: invites.creationType,
    response: invites.tokenBodyType.merge(invites.inviteIdType),
  },
  'DELETE /api/invites/:id': { summary: 'Revoke an invite', path: invites.inviteIdType },
  'POST /api/invites/preview': {
    summary: 'See what an invite offers',
    body: invites.tokenBodyType,
    response: invitePreviewType,
  },
  'POST /api/invites/accept': {
    summary: 'Accept an invite',
    body: invites.tokenBodyType,
    response: invitePreviewType,
  },

  'GET /api/titles': {
    summary: 'Search films and series',
    query: titles.searchType,
    response: type({ titles: titleSummaryType.array() }),
  },
  'GET /api/titles/:externalId': {
    summary: 'Get a title',
    path: titles.titleParametersType,
    response: type({ title: titleDetailType.or('null') }),
  },
  'GET /api/posters/:externalId': {
    summary: "Get a title's poster",
    isPublic: true,
    path: titles.titleParametersType,
    otherResponse: { status: 200, description: 'An image' },
  },
};
