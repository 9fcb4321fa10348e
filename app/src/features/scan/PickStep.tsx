import { useMutation } from '@tanstack/react-query';
import { MOST_PAGES_READ, type FileKind } from '@waste/core/api/imports';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';
import { Image, Linking, StyleSheet } from 'react-native';
import { queries } from '@/api/queries';
import { useT } from '@/store/language';
import { useOnline } from '@/store/online';
import { Banner, OfflineBanner } from '@/ui/Banner';
import { Button, IconButton } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Icon } from '@/ui/Icon';
import { Question } from '@/ui/Message';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { faultOf } from './faults';
import { choosePdf, choosePhotos, fileFrom, takePhoto, type PickedFile } from './pick';
import { useScan } from './scan';

interface Props {
  kind: FileKind;
  fileUri?: string;
  onContinue: () => void;
  onKeepReview?: () => void;
}

function PickedFiles({ kind, files }: { kind: FileKind; files: PickedFile[] }): ReactNode {
  const t = useT();
  const remove = (file: PickedFile): void =>
    useScan.setState({ files: files.filter((other) => other !== file) });
  return (
    <Group>
      {files.map((file, at) => {
        const name = kind === 'pdf' ? (file.name ?? t('importing.pdf')) : t('scan.photo', { number: at + 1 });
        return (
          <Row
            key={file.uri}
            title={name}
            leading={
              kind === 'pdf' ? (
                <Icon glyph={FileText} colour="muted" />
              ) : (
                <Image aria-hidden source={{ uri: file.uri }} style={styles.thumbnail} />
              )
            }
            trailing={
              <IconButton icon={Trash} label={t('scan.remove', { name })} onPress={() => remove(file)} />
            }
          />
        );
      })}
    </Group>
  );
}

export function PickStep({ kind, fileUri, onContinue, onKeepReview }: Props): ReactNode {
  const t = useT();
  const online = useOnline();
  const files = useScan((scan) => scan.files);
  const room = MOST_PAGES_READ - files.length;
  const {
    mutate: add,
    error,
    isPending,
  } = useMutation(
    {
      mutationFn: (pick: () => Promise<PickedFile[]>) => pick(),
      onSuccess: (picked) =>
        useScan.setState((scan) => ({
          files: kind === 'pdf' && picked.length > 0 ? picked : [...scan.files, ...picked],
        })),
    },
    queries,
  );
  const fault = error && faultOf(error, 'unsupported-type');
  const action = { tone: 'accent', disabled: room <= 0 } as const;

  useEffect(() => {
    if (fileUri && useScan.getState().files.length === 0) add(async () => [await fileFrom(fileUri)]);
  }, [fileUri, add]);

  return (
    <Screen
      title={t('scan.title')}
      footer={
        <>
          <Button
            label={t('common.continue')}
            busy={isPending}
            disabled={files.length === 0 || !online}
            onPress={onContinue}
          />
          {onKeepReview && <Button kind="plain" label={t('scan.keepReview')} onPress={onKeepReview} />}
        </>
      }
    >
      <Question title={t(`scan.${kind}Question`)} text={t(`scan.${kind}Tips`)} />
      {!online && <OfflineBanner text={t('importing.offlineText')} />}
      {fault && (
        <Banner
          tone="danger"
          title={t(`scan.faults.${fault}.title`)}
          text={t(`scan.faults.${fault}.text`)}
          actions={
            fault === 'no-camera' ? [{ label: t('scan.openSettings'), onPress: Linking.openSettings }] : []
          }
        />
      )}
      {files.length > 0 && <PickedFiles kind={kind} files={files} />}
      {kind === 'pdf' ? (
        <Group>
          <Row
            {...action}
            icon={FolderOpen}
            title={t(files.length > 0 ? 'scan.chooseOtherPdf' : 'scan.choosePdf')}
            onPress={() => add(choosePdf)}
          />
        </Group>
      ) : (
        <Group note={t('scan.mostPhotos', { most: MOST_PAGES_READ })}>
          <Row {...action} icon={Camera} title={t('scan.takePhoto')} onPress={() => add(takePhoto)} />
          <Row
            {...action}
            icon={Images}
            title={t('scan.choosePhotos')}
            onPress={() => add(() => choosePhotos(room))}
          />
        </Group>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 72, height: 72, borderRadius: 8 } });
