import { AddressScreen } from '@/features/addresses/AddressScreen';
import { withAddress } from '@/ui/WithAddress';

export default withAddress(AddressScreen);
