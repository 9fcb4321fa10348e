import { StateScreen } from '@/features/addresses/StateScreen';
import { withAddress } from '@/ui/WithAddress';

export default withAddress(StateScreen);
