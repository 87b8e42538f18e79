export { PassDetailScreen as default } from '../../../../features/passes/screens/pass-detail-screen';
