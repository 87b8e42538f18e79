export { CommunitySettingsScreen as default } from '../../../features/community/screens/community-settings-screen';
