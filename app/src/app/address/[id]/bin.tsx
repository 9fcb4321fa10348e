import { BinScreen } from '@/features/bins/BinScreen';
import { withAddress } from '@/ui/WithAddress';

export default withAddress(BinScreen);
