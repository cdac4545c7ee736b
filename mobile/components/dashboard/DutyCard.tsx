import { OFFER_RADIUS_M } from '@partner/domain/rules/dispatch';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useAppState } from '@/hooks/useAppState';
import type { AppState } from '@/services/state';
import { colors } from '@/theme';

function dutyOf({ partner, delivery, connection }: AppState) {
  if (delivery) return partner?.online ? 'delivering' : 'lastDelivery';
  if (!partner?.online) return partner?.offlineReason === 'no_contact' ? 'noContact' : 'offline';
  return connection === 'disconnected' ? 'cutOff' : 'looking';
}

export function DutyCard({ onChange }: { onChange: (online: boolean) => void }) {
  const { t } = useTranslation('dashboard');
  const online = useAppState((state) => state.partner?.online ?? false);
  const switching = useAppState((state) => state.switching !== null);
  const duty = useAppState(dutyOf);
  return (
    <Card kind={online ? 'tint' : 'plain'}>
      <Row>
        <Fill>
          <Text variant="title" maxFontSizeMultiplier={1.1} color={online ? colors.headline : colors.text}>
            {t(online ? 'online' : duty === 'lastDelivery' ? 'finishing' : 'offline')}
          </Text>
          <Text variant="small" muted>
            {t(`duty.${duty}`, { km: OFFER_RADIUS_M / 1000 })}
          </Text>
        </Fill>
        <Toggle label={t('toggle')} value={online} busy={switching} onChange={onChange} />
      </Row>
    </Card>
  );
}
