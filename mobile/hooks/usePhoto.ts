import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { showError } from '@/components/ui/toast';
import { pickPhoto, recoverPhoto, type PhotoSource } from '@/services/photos/pick-photo';
import { useAppState } from './useAppState';

/** With the partner in it, so that the next person on a shared phone never gets the photo. */
const useOwnPurpose = (purpose: string) => `${useAppState((state) => state.partner?.id)} ${purpose}`;

export function usePhotoPicker(purpose: string, onPhoto: (uri: string) => void) {
  const ownPurpose = useOwnPurpose(purpose);
  return useMutation({
    mutationFn: (source: PhotoSource) => pickPhoto(source, ownPurpose),
    onSuccess: (picked) => picked.status === 'picked' && onPhoto(picked.uri),
  });
}

/** Hands over a photo that was taken for this purpose while Android had killed the app. */
export function useRecoveredPhoto(purpose: string, onPhoto: (uri: string) => void): void {
  const ownPurpose = useOwnPurpose(purpose);
  const take = useEffectEvent(onPhoto);
  useEffect(() => {
    recoverPhoto(ownPurpose).then((uri) => uri && take(uri), showError);
  }, [ownPurpose]);
}
