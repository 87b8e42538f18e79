export { PassLinkScreen as default } from '../../features/passes/screens/pass-link-screen';
