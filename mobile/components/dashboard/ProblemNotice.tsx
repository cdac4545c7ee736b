import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { showError } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import type { ReadinessProblem } from '@/services/state';

export function ProblemNotice({ problem }: { problem: ReadinessProblem }) {
  const { t } = useTranslation('dashboard');
  const { readiness } = useServices();
  const fix = { label: t(`problem.${problem}.fix`), onPress: () => readiness.fix(problem).catch(showError) };
  return (
    <Notice
      title={t(`problem.${problem}.title`)}
      text={t(`problem.${problem}.text`)}
      action={readiness.canFix(problem) ? fix : undefined}
    />
  );
}
