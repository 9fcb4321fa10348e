import { RenameScreen } from '@/features/addresses/RenameScreen';
import { withAddress } from '@/ui/WithAddress';

export default withAddress(RenameScreen);
