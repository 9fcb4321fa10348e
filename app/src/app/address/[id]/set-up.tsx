import { SetUpScreen } from '@/features/set-up/SetUpScreen';
import { withAddress } from '@/ui/WithAddress';

export default withAddress(SetUpScreen);
