import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SoftButton } from '@/components/ui/SoftButton';
import { useAppState } from '@/hooks/useAppState';
import { ProblemNotice } from './ProblemNotice';

/** The gravest problem and the background warning. The rest wait on their own screen. */
export function ReadinessBanners() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const problems = useAppState((state) => state.readiness);
  const shown = problems.filter((problem, index) => index === 0 || problem === 'background_denied');
  const more = problems.length - shown.length;
  return (
    <>
      {shown.map((problem) => (
        <ProblemNotice key={problem} problem={problem} />
      ))}
      {more > 0 && (
        <SoftButton
          kind="quiet"
          icon="construct-outline"
          label={t('moreProblems', { count: more })}
          onPress={() => navigation.navigate('Readiness')}
        />
      )}
    </>
  );
}
