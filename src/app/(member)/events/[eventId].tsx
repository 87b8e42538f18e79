export { EventDetailScreen as default } from '../../../features/activity/screens/event-detail-screen';
