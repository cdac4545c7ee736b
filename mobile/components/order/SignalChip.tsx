import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusChip } from '@/components/ui/Chip';
import { useAppState } from '@/hooks/useAppState';
import { shadow } from '@/theme';

/** Over the map, and only while something is amiss. */
export function SignalChip() {
  const { t } = useTranslation(['delivery', 'common']);
  const noSignal = useAppState((state) => state.connection === 'disconnected');
  const saved = useAppState(({ delivery }) => (delivery && !delivery.sending ? delivery.saved.length : 0));
  const weakGps = useAppState(
    ({ readiness }) => readiness.includes('weak_gps') || readiness.includes('stale_gps'),
  );

  const parts = [noSignal && t('common:noSignal'), saved > 0 && t('signal.saved', { count: saved })].filter(
    Boolean,
  );
  if (parts.length > 0) {
    return (
      <StatusChip
        fixed
        tone="waiting"
        icon={noSignal ? 'cloud-offline' : 'time'}
        label={parts.join(' · ')}
        style={styles.chip}
      />
    );
  }
  return weakGps ? (
    <StatusChip fixed tone="waiting" icon="locate" label={t('signal.weakGps')} style={styles.chip} />
  ) : null;
}

const styles = StyleSheet.create({ chip: { alignSelf: 'center', ...shadow } });
