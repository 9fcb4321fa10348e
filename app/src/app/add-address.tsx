export { AddAddressScreen as default } from '@/features/add-address/AddAddressScreen';
