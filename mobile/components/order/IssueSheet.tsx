import { ISSUE_REASONS, type IssueReason } from '@partner/domain/rules/stages';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Input } from '@/components/ui/Input';
import { Sheet } from '@/components/ui/Sheet';
import { SoftButton } from '@/components/ui/SoftButton';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';

interface IssueSheetProps {
  /** Held by the screen, so that closing the sheet loses nothing typed. */
  note: string;
  onNote: (note: string) => void;
  onReported: () => void;
  /** Left out once the goods are picked up. */
  onHandBack?: () => void;
  onClose: () => void;
}

export function IssueSheet({ note, onNote, onReported, onHandBack, onClose }: IssueSheetProps) {
  const { t } = useTranslation('delivery');
  const { delivery } = useServices();
  const [reason, setReason] = useState<IssueReason | null>(null);
  const report = useMutation({
    mutationFn: (chosen: IssueReason) =>
      delivery.reportIssue({ reason: chosen, note: note.trim() || undefined }),
    onSuccess: onReported,
    onError: () => showToast(t('notSaved')),
  });

  return (
    <Sheet
      title={t('issue.title')}
      onClose={onClose}
      action={
        <Button
          label={t('sendToOffice')}
          disabled={!reason}
          busy={report.isPending}
          onPress={() => reason && report.mutate(reason)}
        />
      }
    >
      {ISSUE_REASONS.map((option) => (
        <ChoiceRow
          key={option}
          label={t(`issue.${option}`)}
          chosen={option === reason}
          onPress={() => setReason(option)}
        />
      ))}
      <Input label={t('issue.note')} value={note} onChangeText={onNote} maxLength={500} />
      {onHandBack && (
        <SoftButton kind="link" icon="arrow-undo-outline" label={t('handBack.offer')} onPress={onHandBack} />
      )}
    </Sheet>
  );
}
