import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DocumentList } from '@/components/account/DocumentList';
import { JoiningHeader } from '@/components/account/JoiningHeader';
import { SubmitDocuments } from '@/components/account/SubmitDocuments';
import { Screen } from '@/components/ui/Screen';
import { SoftButton } from '@/components/ui/SoftButton';
import { Text } from '@/components/ui/Text';
import { useDocuments } from '@/hooks/useDocuments';

export function DocumentsScreen() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const documents = useDocuments();
  return (
    <Screen
      header={<JoiningHeader title={t('documents.title')} />}
      action={<SubmitDocuments documents={documents.data} />}
      onRefresh={documents.refetch}
    >
      <Text muted>{t('documents.intro')}</Text>
      <DocumentList query={documents} />
      <SoftButton kind="link" label={t('details.edit')} onPress={() => navigation.navigate('EditDetails')} />
    </Screen>
  );
}
