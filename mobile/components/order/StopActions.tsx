import type { Point } from '@partner/domain/rules/geo';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Row';
import { SoftButton } from '@/components/ui/SoftButton';
import { showToast } from '@/components/ui/toast';
import { useCall } from '@/hooks/useCall';
import type { Stop } from './progress';

const mapsLink = ({ lat, lng }: Point) =>
  Platform.OS === 'ios' ? `maps://?daddr=${lat},${lng}` : `geo:${lat},${lng}?q=${lat},${lng}`;

export function StopActions({ stop: { phone, point }, onIssue }: { stop: Stop; onIssue: () => void }) {
  const { t } = useTranslation('delivery');
  const call = useCall();
  const navigate = () => {
    const sayWhere = () =>
      showToast(t('stop.noMapsApp', { point: `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}` }));
    // A browser does not say whether any app took the link.
    openURL(mapsLink(point)).then(Platform.OS === 'web' ? sayWhere : undefined, sayWhere);
  };

  return (
    <Row wrap>
      {phone && (
        <SoftButton icon="call" label={t('stop.call')} onPress={() => call(phone)} style={styles.action} />
      )}
      <SoftButton icon="navigate" label={t('stop.navigate')} onPress={navigate} style={styles.action} />
      <SoftButton
        kind="quiet"
        icon="flag-outline"
        label={t('stop.issue')}
        onPress={onIssue}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
