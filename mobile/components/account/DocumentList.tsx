import { StyleSheet, View } from 'react-native';
import { QueryView } from '@/components/ui/QueryView';
import type { useDocuments } from '@/hooks/useDocuments';
import { space } from '@/theme';
import { DocumentCard } from './DocumentCard';

export function DocumentList({ query }: { query: ReturnType<typeof useDocuments> }) {
  return (
    <QueryView query={query}>
      {(documents) => (
        <View role="list" style={styles.list}>
          {documents.map((document) => (
            <View role="listitem" key={document.kind}>
              <DocumentCard document={document} />
            </View>
          ))}
        </View>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ list: { gap: space.m } });
