import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { useImageSource } from '@/hooks/useImageSource';
import { colors, radius } from '@/theme';

export function ChatPhoto({ source }: { source: ImageSource | null }) {
  const { t } = useTranslation('support');
  const { height } = useWindowDimensions();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable aria-label={t('chat.openPhoto')} onPress={() => setOpen(true)}>
        <Image source={source} accessibilityLabel={t('chat.photo')} style={styles.thumbnail} />
      </Tappable>
      {open && (
        <Sheet title={t('chat.photo')} onClose={() => setOpen(false)}>
          <Image
            source={source}
            accessibilityLabel={t('chat.photo')}
            contentFit="contain"
            style={{ height: height * 0.65 }}
          />
        </Sheet>
      )}
    </>
  );
}

export function StoredPhoto({ url }: { url: string }) {
  return <ChatPhoto source={useImageSource(url)} />;
}

const styles = StyleSheet.create({
  // A fixed size, so that the list does not jump when the photo loads.
  thumbnail: { width: 180, height: 135, borderRadius: radius.card, backgroundColor: colors.border },
});
