export { ImportScreen as default } from '../../../features/residents/screens/import-screen';
