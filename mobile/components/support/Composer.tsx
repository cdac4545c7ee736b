import { parseMessage } from '@partner/domain/rules/support';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PhotoSheet } from '@/components/account/PhotoSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Fill, Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SoftButton } from '@/components/ui/SoftButton';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useDraft } from '@/hooks/support/useDraft';
import { useRecoveredPhoto } from '@/hooks/usePhoto';
import { useWording } from '@/hooks/useWording';
import { colors, radius, sizes, space } from '@/theme';
import { OrderPicker } from './OrderPicker';
import { LinkedOrderTag } from './OrderTag';

const PHOTO_PURPOSE = 'chat';

/** `orderId` is the order that the partner came from. It stays linked; a picked one is for one message. */
export function Composer({ orderId: cameFrom }: { orderId?: string }) {
  const { t } = useTranslation('support');
  const { messages } = useServices();
  const wording = useWording();
  const [text, setText] = useDraft('text');
  const [imageUri, setImageUri] = useDraft('photo');
  const [orderId, setOrderId] = useState(cameFrom ?? null);
  const [sheet, setSheet] = useState<'attach' | 'photo' | 'order' | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [saving, setSaving] = useState(false);
  const closeSheet = () => setSheet(null);
  useRecoveredPhoto(PHOTO_PURPOSE, setImageUri);

  async function send() {
    const parsed = parseMessage(text, { hasPhoto: imageUri !== '' });
    if (!parsed.ok) return setProblem(wording.cause(parsed.cause));
    setProblem(null);
    setSaving(true);
    // Cleared first, so that what is typed next is not wiped when the save ends.
    setText('');
    try {
      await messages.send({ body: parsed.value, orderId, imageUri: imageUri || null });
      setImageUri('');
      if (orderId !== cameFrom) setOrderId(null);
    } catch {
      setText(text);
      setProblem(t('chat.couldNotSave'));
    } finally {
      setSaving(false);
    }
  }

  return (
    <>
      {Boolean(imageUri || orderId) && (
        <Row wrap>
          {imageUri !== '' && (
            <Row style={styles.attachment}>
              <Image source={{ uri: imageUri }} accessibilityLabel={t('chat.photo')} style={styles.preview} />
              <IconButton icon="close" label={t('chat.removePhoto')} onPress={() => setImageUri('')} />
            </Row>
          )}
          {orderId && (
            <Row style={styles.attachment}>
              <Row style={styles.attachment}>
                <LinkedOrderTag orderId={orderId} />
              </Row>
              <IconButton icon="close" label={t('chat.unlinkOrder')} onPress={() => setOrderId(null)} />
            </Row>
          )}
        </Row>
      )}
      {problem && (
        <Text role="alert" variant="small" color={colors.danger}>
          {problem}
        </Text>
      )}
      <Row style={styles.line}>
        <IconButton icon="attach" label={t('chat.attach')} onPress={() => setSheet('attach')} />
        <Fill>
          <Input
            hideLabel
            multiline
            label={t('chat.label')}
            placeholder={t('chat.label')}
            value={text}
            onChangeText={(typed) => {
              setText(typed);
              setProblem(null);
            }}
            style={styles.box}
          />
        </Fill>
        <IconButton
          icon="send"
          label={t('chat.send')}
          color={colors.inverse}
          disabled={saving}
          onPress={send}
          style={styles.send}
        />
      </Row>

      {sheet === 'attach' && (
        <Sheet title={t('chat.attach')} onClose={closeSheet}>
          <SoftButton icon="image" label={t('chat.addPhoto')} onPress={() => setSheet('photo')} />
          <SoftButton icon="receipt" label={t('chat.linkOrder')} onPress={() => setSheet('order')} />
        </Sheet>
      )}
      {sheet === 'photo' && (
        <PhotoSheet
          title={t('chat.addPhoto')}
          purpose={PHOTO_PURPOSE}
          onClose={closeSheet}
          onPhoto={(uri) => {
            setImageUri(uri);
            setProblem(null);
          }}
        />
      )}
      {sheet === 'order' && (
        <OrderPicker
          chosen={orderId}
          onClose={closeSheet}
          onChoose={(chosen) => {
            setOrderId(chosen);
            closeSheet();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.xs, marginLeft: -space.m },
  attachment: { gap: 0, flexShrink: 1 },
  preview: { width: sizes.touch, height: sizes.touch, borderRadius: radius.card },
  box: { maxHeight: 120 },
  send: { marginLeft: space.xs, backgroundColor: colors.action },
});
