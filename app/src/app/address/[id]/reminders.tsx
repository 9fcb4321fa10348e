import { RemindersScreen } from '@/features/reminders/RemindersScreen';
import { withAddress } from '@/ui/WithAddress';

export default withAddress(RemindersScreen);
