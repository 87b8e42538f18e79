export { ActivityScreen as default } from '../../../features/activity/screens/activity-screen';
