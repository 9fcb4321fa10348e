import { liveRecords } from '@waste/core/address/household';
import type { Address } from '@waste/core/address/records';
import { formatDate } from '@waste/core/days/format';
import { describeRule } from '@waste/core/schedule/repeat-rule';
import { scheduleOf } from '@waste/core/schedule/schedule';
import { clearTable, setRule } from '@waste/core/schedule/schedule-changes';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { editWithUndo } from '@/store/edit';
import { useT } from '@/store/language';
import { IconButton } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';

export function OwnDatesGroup({ address }: { address: Address }): ReactNode {
  const t = useT();
  const { bins } = scheduleOf(address);
  const resets = clearTable(address, 'edits');
  return (
    <Group title={t('ownDates.yours')}>
      {liveRecords(address.rules).map(([ruleId, rule]) => (
        <Row
          key={ruleId}
          title={bins.find(({ key }) => key === rule.binKey)?.name ?? ''}
          detail={`${describeRule(rule, t)}\n${t('ownDates.range', { from: formatDate(rule.from, t), until: formatDate(rule.until, t) })}`}
          trailing={
            <IconButton
              icon={Trash2}
              label={t('collection.deleteRule')}
              onPress={() =>
                editWithUndo(address, setRule(address.id, ruleId, null), t('collection.ruleDeleted'))
              }
            />
          }
        />
      ))}
      <Row
        icon={Plus}
        title={t('home.addDate')}
        onPress={() => router.push(`/address/${address.id}/add-date`)}
      />
      {resets.length > 0 && (
        <Row
          icon={Undo2}
          tone="accent"
          title={t('collection.restore')}
          onPress={() => editWithUndo(address, resets, t('collection.restored'))}
        />
      )}
    </Group>
  );
}
