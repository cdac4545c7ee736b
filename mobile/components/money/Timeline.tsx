import type { IsoTime } from '@partner/domain/contract/fields';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { colors } from '@/theme';

interface Step {
  label: string;
  /** A step that did not happen is left out. */
  at: IsoTime | null | undefined;
  bad?: boolean;
}

export function Timeline({ steps }: { steps: Step[] }) {
  const format = useFormat();
  return (
    <Card>
      {steps.map(
        ({ label, at, bad }) =>
          at && (
            <Row key={label}>
              <Icon
                name={bad ? 'close-circle' : 'checkmark-circle'}
                size={24}
                color={bad ? colors.danger : colors.action}
              />
              <Fill>
                <Text variant="label">{label}</Text>
                <Text variant="small" muted>
                  {format.moment(at)}
                </Text>
              </Fill>
            </Row>
          ),
      )}
    </Card>
  );
}
