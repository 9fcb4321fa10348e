import { BinsScreen } from '@/features/bins/BinsScreen';
import { withAddress } from '@/ui/WithAddress';

export default withAddress(BinsScreen);
