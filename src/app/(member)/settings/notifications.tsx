export { NotificationSettingsScreen as default } from '../../../features/notifications/screens/notification-settings-screen';
