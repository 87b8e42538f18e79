export { NameScreen as default } from '../features/auth/screens/name-screen';
