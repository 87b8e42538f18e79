export { WalletScreen as default } from '../../../features/dashboard/screens/wallet-screen';
