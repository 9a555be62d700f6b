export { InviteLinksScreen as default } from '../../../../features/invites/invite-links-screen';
