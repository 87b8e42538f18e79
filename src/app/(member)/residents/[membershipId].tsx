export { ResidentDetailScreen as default } from '../../../features/residents/screens/resident-detail-screen';
