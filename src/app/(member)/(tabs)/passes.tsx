export { PassListScreen as default } from '../../../features/passes/screens/pass-list-screen';
