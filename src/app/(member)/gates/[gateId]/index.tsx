export { GateScreen as default } from '../../../../features/community/screens/gate-screen';
