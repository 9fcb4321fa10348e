import type { Address } from '@waste/core/address/records';
import type { ImportJob } from '@waste/core/api/imports';
import type { NamedBin } from '@waste/core/bins/names';
import { nameMark } from '@waste/core/import/marks';
import type { DocumentReading } from '@waste/core/import/reading';
import { useMemo, useState, type ReactNode } from 'react';
import { pickableBins } from '@/features/bins/BinPicker';
import { ImportFlow } from '@/features/import/ImportFlow';
import { binOfEvent } from '@/features/import/ReviewRow';
import { useT } from '@/store/language';
import { MarkStep } from './MarkStep';
import { OtherWays } from './OtherWays';
import { PagePiece } from './PagePiece';
import { finishScan } from './scan';

interface Props {
  address: Address;
  job: ImportJob;
  reading: DocumentReading;
  onChangeFiles: () => void;
  onPickPages?: () => void;
}

/** Asks about each unknown mark, and then hands over to the review that all imports share. */
export function ReviewStep({ address, job, reading, onChangeFiles, onPickPages }: Props): ReactNode {
  const t = useT();
  const marks = reading.unknownMarks;
  const [names, setNames] = useState<(NamedBin | null)[]>([]);
  const named = useMemo(
    () =>
      reading.unknownMarks
        .slice(0, names.length)
        .reduce((rest, { id }, at) => nameMark(rest, id, names[at] ?? null), reading),
    [reading, names],
  );

  const mark = marks[names.length];
  if (mark) {
    const known = new Map(reading.events.map(binOfEvent).map((bin) => [bin.key, bin]));
    return (
      <MarkStep
        key={mark.id}
        job={job}
        mark={mark}
        position={{ number: names.length + 1, total: marks.length }}
        bins={pickableBins([...known.values()], t)}
        onNamed={(bin) => setNames([...names, bin])}
        onBack={names.length > 0 ? () => setNames(names.slice(0, -1)) : undefined}
      />
    );
  }
  const nameAgain = marks.length > 0 ? () => setNames([]) : undefined;
  return (
    <ImportFlow
      address={address}
      reading={named}
      evidence={({ area }) => area && <PagePiece job={job} area={area} height={56} />}
      actions={
        <OtherWays
          job={job}
          onNameAgain={nameAgain}
          onPickPages={onPickPages}
          onChangeFiles={onChangeFiles}
        />
      }
      onRetry={onChangeFiles}
      onSaved={() => void finishScan()}
    />
  );
}
