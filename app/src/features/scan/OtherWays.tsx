import type { ImportJob } from '@waste/core/api/imports';
import { useState, type ReactNode } from 'react';
import { useT } from '@/store/language';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { DiscardButton } from './DiscardButton';

interface Props {
  job: ImportJob;
  onNameAgain?: () => void;
  onPickPages?: () => void;
  onChangeFiles: () => void;
}

/** What to do about a poor result. Folded up, so that the dates stay in sight. */
export function OtherWays({ job, onNameAgain, onPickPages, onChangeFiles }: Props): ReactNode {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  if (!isOpen) return <Button kind="plain" label={t('scan.notRight')} onPress={() => setOpen(true)} />;
  return (
    <>
      <Group note={t('scan.noExtraCost')}>
        {onNameAgain && <Row title={t('scan.nameAgain')} onPress={onNameAgain} />}
        {onPickPages && <Row title={t('scan.pickPages')} onPress={onPickPages} />}
        <Row
          title={t(job.fileKind === 'pdf' ? 'scan.chooseOtherPdf' : 'scan.changePhotos')}
          onPress={onChangeFiles}
        />
      </Group>
      <DiscardButton />
    </>
  );
}
