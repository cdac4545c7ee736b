import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/theme';
import { IconButton } from './IconButton';
import { Fill, Row } from './Row';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Replaces going back in the stack. */
  onBack?: () => void;
  right?: ReactNode;
}

/** For a screen in the stack. The arrow shows when there is somewhere to go back to. */
export function Header({ title, onBack, right }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(({ routes }) => routes[0]?.key === key);
  const back = onBack ?? (isFirst ? undefined : navigation.goBack);
  return (
    <Row style={[styles.header, back && styles.withArrow]}>
      {back && <IconButton icon="arrow-back" label={t('back')} onPress={back} />}
      <Fill>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Fill>
      {right}
    </Row>
  );
}

export function TabHeader({
  title,
  subtitle,
  right,
}: {
  title: string;
  subtitle?: string;
  right?: ReactNode;
}) {
  return (
    <Row style={styles.tab}>
      <Fill>
        <Text role="heading" variant="display">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" muted>
            {subtitle}
          </Text>
        ) : null}
      </Fill>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  withArrow: { paddingLeft: space.s },
  tab: { paddingHorizontal: space.gutter, paddingTop: space.l, paddingBottom: space.s },
});
