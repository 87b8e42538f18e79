export { InviteScreen as default } from '../../../features/residents/screens/invite-screen';
