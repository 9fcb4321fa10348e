import { useQuery } from '@tanstack/react-query';
import type { Address } from '@waste/core/address/records';
import type { FileKind } from '@waste/core/api/imports';
import { useEffect, useState, type ReactNode } from 'react';
import { queries } from '@/api/queries';
import { FailureStep } from './FailureStep';
import { FeeStep } from './FeeStep';
import { MissingStep } from './MissingStep';
import type { OpenScan } from './open-scan';
import { PagesStep } from './PagesStep';
import { PickStep } from './PickStep';
import { ReadingStep, UploadStep } from './ProgressSteps';
import { ReviewStep } from './ReviewStep';
import { forgetFiles, isIn, readAgain, refreshJob, sendFiles, useScan, type Answers } from './scan';

const POLL_MS = 1000;

/** A step that the resident has asked for. Without one, the job decides. */
type Detour = { to: 'pick' | 'pages' } | { to: 'fee'; answers: Answers } | null;

interface Props {
  address: Address;
  kind: FileKind;
  open: OpenScan | null;
  fileUri?: string;
}

export function ScanFlow({ address, kind, open, fileUri }: Props): ReactNode {
  const { files, sent, job, fault } = useScan();
  const [detour, setDetour] = useState<Detour>(null);
  const { isError } = useQuery(
    {
      queryKey: ['import', open?.id],
      queryFn: () => open && refreshJob(open),
      enabled: Boolean(open) && sent === null,
      staleTime: 0,
      gcTime: 0,
      refetchInterval: ({ state }) => (state.error || !job || isIn(job, 'processing') ? POLL_MS : false),
    },
    queries,
  );
  useEffect(() => {
    forgetFiles();
    return forgetFiles;
  }, []);

  const inReview = Boolean(open) && isIn(job, 'review');
  const go = (to: 'pick' | 'pages') => () => setDetour({ to });
  function backToJob(): void {
    setDetour(null);
    useScan.setState({ fault: null });
  }
  function send(priceCents: number, answers: Answers): void {
    setDetour(null);
    void sendFiles({ addressId: address.id, kind }, priceCents, answers);
  }
  const submit = (answers: Answers = {}): void =>
    inReview ? send(0, answers) : setDetour({ to: 'fee', answers });
  function readPages(pages: number[]): void {
    if (!job || !inReview) return submit({ pages });
    setDetour(null);
    void readAgain(job, { pages });
  }
  const sendAgain = files.length > 0 ? submit : undefined;
  const keepReview = inReview ? backToJob : undefined;
  const hasPages = (job?.pageCount ?? 1) > 1 && (inReview || files.length > 0);
  const pickPages = hasPages ? go('pages') : undefined;

  if (sent !== null) return <UploadStep sent={sent} total={files.length} />;
  if (detour?.to === 'fee') {
    const holdsPurchase = Boolean(open) && isIn(job, 'uploading', 'processing');
    return (
      <FeeStep
        holdsPurchase={holdsPurchase}
        onAgree={(cents) => send(cents, detour.answers)}
        onBack={go('pick')}
      />
    );
  }
  if (detour?.to === 'pages') {
    return <PagesStep pageCount={job?.pageCount ?? 1} onPicked={readPages} onBack={() => setDetour(null)} />;
  }
  if (detour?.to === 'pick' || (!open && !fault)) {
    return <PickStep kind={kind} fileUri={fileUri} onContinue={submit} onKeepReview={keepReview} />;
  }
  if (!fault) {
    if (!job || isIn(job, 'processing')) return <ReadingStep job={job} isUnreachable={isError} />;
    if (job.missing.length > 0)
      return <MissingStep missing={job.missing} onAnswer={(answers) => readAgain(job, answers)} />;
    if (job.reading) {
      return (
        <ReviewStep
          address={address}
          job={job}
          reading={job.reading}
          onChangeFiles={go('pick')}
          onPickPages={pickPages}
        />
      );
    }
  }
  // Without a fault, the app was closed in the middle of an upload.
  return (
    <FailureStep
      fault={fault ?? 'interrupted'}
      kind={kind}
      onRetry={open && job?.missing.length ? backToJob : sendAgain}
      onChangeFiles={go('pick')}
      onPickPages={pickPages}
      onKeepReview={keepReview}
    />
  );
}
