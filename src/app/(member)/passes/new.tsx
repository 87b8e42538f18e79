export { CreatePassScreen as default } from '../../../features/passes/screens/create-pass-screen';
