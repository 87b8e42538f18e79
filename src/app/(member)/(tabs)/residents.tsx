export { ResidentListScreen as default } from '../../../features/residents/screens/resident-list-screen';
