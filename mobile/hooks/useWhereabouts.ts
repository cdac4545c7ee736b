import { nearestPlace } from '@partner/domain/rules/malda/places';
import { checkServiceArea } from '@partner/domain/rules/malda/service-area';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from './useAppState';
import { useFormat } from './useFormat';

/** "Near Mirchak", or null while there is no fix. */
export function useWhereabouts(): string | null {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const position = useAppState((state) => state.position);
  const place = useMemo(
    () => position && checkServiceArea(position).ok && nearestPlace(position),
    [position],
  );
  if (place === null) return null;
  return place ? t('near', { place: format.area(place.name) }) : t('outside');
}
