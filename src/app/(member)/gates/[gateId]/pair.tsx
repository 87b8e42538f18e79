export { PairControllerScreen as default } from '../../../../features/community/screens/pair-controller-screen';
