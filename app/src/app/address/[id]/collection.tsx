import { CollectionScreen } from '@/features/dates/CollectionScreen';
import { withAddress } from '@/ui/WithAddress';

export default withAddress(CollectionScreen);
