export { SetupScreen as default } from '../features/community/screens/setup-screen';
