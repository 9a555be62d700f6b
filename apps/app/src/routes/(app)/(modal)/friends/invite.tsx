export { AcceptInviteScreen as default } from '../../../../features/invites/accept-invite-screen';
