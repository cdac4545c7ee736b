import { useTranslation } from 'react-i18next';
import { SoftButton } from '@/components/ui/SoftButton';
import { Section } from './Section';

interface Paged {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

export function ShowMore({ query }: { query: Paged }) {
  const { t } = useTranslation('money');
  return (
    <Section>
      {query.hasNextPage && (
        <SoftButton
          kind="quiet"
          label={t('showMore')}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
