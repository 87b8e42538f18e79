export { NoAccessScreen as default } from '../features/auth/screens/no-access-screen';
