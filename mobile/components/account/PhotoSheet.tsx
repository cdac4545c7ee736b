import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { usePhotoPicker } from '@/hooks/usePhoto';
import { useWording } from '@/hooks/useWording';
import { ApiError } from '@/services/api/api-error';
import type { PhotoSource } from '@/services/photos/pick-photo';

interface PhotoSheetProps {
  title: string;
  text?: string;
  /** Give the same to `useRecoveredPhoto` on the screen that opens this sheet. */
  purpose: string;
  selfie?: boolean;
  /** Gets a JPEG of 1 MB or less. The sheet then closes. */
  onPhoto: (uri: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function PhotoSheet({ title, text, purpose, selfie, onPhoto, onClose, children }: PhotoSheetProps) {
  const { t } = useTranslation('account');
  const wording = useWording();
  const picker = usePhotoPicker(purpose, (uri) => {
    onPhoto(uri);
    onClose();
  });
  const from = (source: PhotoSource) => ({
    onPress: () => picker.mutate(source),
    busy: picker.isPending && picker.variables === source,
    disabled: picker.isPending,
  });

  return (
    <Sheet
      title={title}
      text={text}
      onClose={onClose}
      action={
        <>
          <Button icon="camera" label={t('photo.camera')} {...from(selfie ? 'front_camera' : 'camera')} />
          <Button kind="quiet" icon="images-outline" label={t('photo.gallery')} {...from('gallery')} />
        </>
      }
    >
      {picker.error && (
        <Notice
          tone="bad"
          text={picker.error instanceof ApiError ? wording.error(picker.error) : t('photo.failed')}
        />
      )}
      {picker.data?.status === 'camera_denied' && (
        <Notice
          text={t('photo.cameraDenied')}
          action={{ label: t('photo.openSettings'), onPress: openSettings }}
        />
      )}
      {children}
    </Sheet>
  );
}
