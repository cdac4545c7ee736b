import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useWording } from '@/hooks/useWording';
import { isNoSignal } from '@/locales/wording';
import { space } from '@/theme';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';
import { Notice } from './Notice';

/** The part of a React Query result, plain or infinite, that decides what to show. */
interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  dataUpdatedAt: number;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
  isEmpty?: (data: Data) => boolean;
  /** Usually an EmptyState. */
  empty?: ReactNode;
  /** Gives the "last loaded" notice its own gutter, in a `flush` Screen. */
  flush?: boolean;
}

/** Loading, error, no signal, empty, or the data. Data that could not be refreshed stays, marked as old. */
export function QueryView<Data>({ query, children, isEmpty, empty, flush }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const wording = useWording();
  const format = useFormat();
  const { data, error, isPaused } = query;
  const noSignal = isPaused || isNoSignal(error);
  const failed = noSignal || error != null;

  if (data === undefined) {
    if (!failed) return <Loading />;
    return (
      <EmptyState
        icon={noSignal ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={t(noSignal ? 'noSignal' : 'couldNotLoad')}
        text={noSignal ? t('noSignalHelp') : wording.error(error)}
        action={{ label: t('retry'), onPress: query.refetch, busy: query.isFetching }}
      />
    );
  }
  return (
    <>
      {failed && (
        <View style={flush && styles.gutter}>
          <Notice
            icon="cloud-offline"
            title={t(noSignal ? 'noSignal' : 'couldNotRefresh')}
            text={t('lastLoaded', { time: format.moment(query.dataUpdatedAt) })}
          />
        </View>
      )}
      {isEmpty?.(data) ? empty : children(data)}
    </>
  );
}

const styles = StyleSheet.create({ gutter: { marginHorizontal: space.gutter, marginVertical: space.s } });
