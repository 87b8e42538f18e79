export { NewGateScreen as default } from '../../../features/community/screens/new-gate-screen';
