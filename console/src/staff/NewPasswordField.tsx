import { CAUSES } from '@partner/domain/refusals/catalog';
import { parseNewPassword } from '@partner/domain/rules/staff';
import { TextField } from '@/ui/Fields';

/** Shown as typed, because it is typed only once. */
export function NewPasswordField({ optional }: { optional?: boolean }) {
  return (
    <TextField
      name="password"
      label="New password"
      hint={CAUSES.short_password}
      rule={parseNewPassword}
      optional={optional}
      spellCheck={false}
      autoCapitalize="off"
    />
  );
}
