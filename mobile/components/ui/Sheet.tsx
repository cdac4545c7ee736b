import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Fill, Row } from './Row';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';

interface SheetProps {
  title: string;
  text?: string;
  /** Before the title, usually an IconBadge. */
  badge?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
  action?: ReactNode;
}

/** Open for as long as it is mounted: `{open && <Sheet … />}`. */
export function Sheet({ title, text, badge, onClose, children, action }: SheetProps) {
  const { t } = useTranslation();
  return (
    <Overlay label={title} place="flex-end" onClose={onClose}>
      <SheetPanel
        onDrag={(direction) => direction === 'down' && onClose()}
        action={action}
        top={
          <Row>
            {badge}
            <Fill>
              <Text role="heading" variant="title">
                {title}
              </Text>
            </Fill>
            <IconButton icon="close" label={t('close')} onPress={onClose} style={styles.close} />
          </Row>
        }
      >
        {text ? (
          <Text muted style={styles.text}>
            {text}
          </Text>
        ) : null}
        {children}
      </SheetPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  close: { marginHorizontal: -space.m },
  text: { marginTop: -space.xs, marginBottom: space.xs },
});
