export { EditPassScreen as default } from '../../../../features/passes/screens/edit-pass-screen';
