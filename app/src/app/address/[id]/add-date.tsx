import { AddDateScreen } from '@/features/dates/AddDateScreen';
import { withAddress } from '@/ui/WithAddress';

export default withAddress(AddDateScreen);
