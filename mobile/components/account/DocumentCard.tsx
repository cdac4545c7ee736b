import type { PartnerDocument } from '@partner/domain/contract/partner';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Fill, Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useAppState } from '@/hooks/useAppState';
import { useDocumentUpload } from '@/hooks/useDocuments';
import { useImageSource } from '@/hooks/useImageSource';
import { useRecoveredPhoto } from '@/hooks/usePhoto';
import { useWording } from '@/hooks/useWording';
import { isRefusal } from '@/services/api/api-error';
import { colors, radius, space } from '@/theme';
import { PhotoSheet } from './PhotoSheet';

const ICONS = {
  id_proof: 'id-card-outline',
  licence: 'car-outline',
  selfie: 'person-circle-outline',
  bank_proof: 'card-outline',
} as const;

const CHIPS = {
  missing: { tone: 'waiting', icon: 'add-circle' },
  uploaded: { tone: 'moving', icon: 'cloud-done' },
  approved: { tone: 'good', icon: 'checkmark-circle' },
  rejected: { tone: 'bad', icon: 'close-circle' },
  notNeeded: { tone: 'neutral', icon: 'remove-circle' },
} as const;

export function DocumentCard({ document }: { document: PartnerDocument }) {
  const { t } = useTranslation(['account', 'common']);
  const wording = useWording();
  const { kind, required, fileUrl, rejectReason } = document;
  const approved = useAppState((state) => state.partner?.status === 'approved');
  const [open, setOpen] = useState(false);
  const { upload, progress } = useDocumentUpload(kind);
  useRecoveredPhoto(kind, upload.mutate);

  const thumbnail = useImageSource(fileUrl && `${fileUrl}?thumbnail=true`);
  const fullSize = useImageSource(open ? fileUrl : null);
  // The phone's own copy saves downloading what it just sent. A refused one gives way to the earlier upload.
  const ownCopy = upload.isPending || upload.data?.fileUrl === fileUrl ? { uri: upload.variables } : null;
  const photo = ownCopy ?? thumbnail;
  const state = required ? document.state : 'notNeeded';
  const name = t(`documents.kind.${kind}`);

  return (
    <Card style={styles.card}>
      <Tappable disabled={!required || upload.isPending} onPress={() => setOpen(true)}>
        <Row>
          <View aria-hidden style={styles.thumb}>
            {photo ? (
              <Image source={photo} cachePolicy="memory" alt="" style={StyleSheet.absoluteFill} />
            ) : (
              <Icon name={ICONS[kind]} size={28} color={colors.secondary} />
            )}
          </View>
          <Fill style={styles.words}>
            <Text variant="label">{name}</Text>
            {upload.isPending ? (
              <Text variant="small" muted>
                {t('documents.sending', { percent: Math.round(progress * 100) })}
              </Text>
            ) : (
              <StatusChip label={t(`documents.state.${state}`)} {...CHIPS[state]} />
            )}
          </Fill>
          {required && <Icon name="camera-outline" size={24} color={colors.action} />}
        </Row>
      </Tappable>
      {upload.isPending && <ProgressBar label={name} value={Math.round(progress * 100)} max={100} />}
      {upload.isError && (
        <Notice
          tone="bad"
          title={t('documents.notSent')}
          text={wording.error(upload.error)}
          action={
            isRefusal(upload.error)
              ? undefined
              : { label: t('common:retry'), onPress: () => upload.mutate(upload.variables) }
          }
        />
      )}
      {state === 'rejected' && !upload.isPending && (
        <Notice
          tone="bad"
          text={rejectReason ?? ''}
          action={{ label: t('documents.retake'), onPress: () => setOpen(true) }}
        />
      )}
      {open && (
        <PhotoSheet
          title={name}
          text={t(`documents.advice.${kind}`)}
          purpose={kind}
          selfie={kind === 'selfie'}
          onPhoto={upload.mutate}
          onClose={() => setOpen(false)}
        >
          {approved && <Notice text={t('documents.backToReview')} />}
          {photo && (
            <Image
              source={ownCopy ?? fullSize}
              cachePolicy="memory"
              contentFit="contain"
              accessibilityLabel={name}
              style={styles.preview}
            />
          )}
        </PhotoSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m },
  thumb: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  words: { gap: space.xs },
  preview: { height: 240, borderRadius: radius.card, backgroundColor: colors.fill },
});
