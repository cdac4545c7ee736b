import type { PartnerDocument } from '@partner/domain/contract/partner';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSubmission } from '@/hooks/useDocuments';

export function SubmitDocuments({ documents }: { documents: PartnerDocument[] | undefined }) {
  const { t } = useTranslation('account');
  const { submit, busy, ready, photosNeeded } = useSubmission(documents);
  return (
    <>
      {photosNeeded ? (
        <Text variant="small" muted centered>
          {t('documents.needed', { count: photosNeeded })}
        </Text>
      ) : null}
      <Button label={t('documents.submit')} onPress={submit} busy={busy} disabled={!ready} />
    </>
  );
}
