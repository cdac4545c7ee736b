import type { StaffSession } from '@partner/domain/contract/auth';
import { useForm } from 'react-hook-form';
import { useConfig } from '@/lib/config';
import { http } from '@/lib/http';
import { session } from '@/lib/session';
import { Brand } from '@/ui/Brand';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { TextField } from '@/ui/Fields';
import { Form, Submit } from '@/ui/Form';
import { Notice } from '@/ui/Notice';

function SignInForm({ username }: { username?: string }) {
  const form = useForm({ defaultValues: { username: username ?? '', password: '' } });
  const again = username !== undefined;
  return (
    <Form
      form={form}
      onSubmit={async (body) =>
        session.set(await http<StaffSession>('/ops/auth/sign-in', { method: 'POST', body }))
      }
    >
      <TextField
        name="username"
        label="Username"
        autoComplete="username"
        autoCapitalize="none"
        readOnly={again}
      />
      <TextField name="password" label="Password" type="password" autoComplete="current-password" />
      <Submit className="grow" beside={again && <Button onClick={() => session.set(null)}>Sign out</Button>}>
        Sign in
      </Submit>
    </Form>
  );
}

export function SignInPage() {
  const demo = useConfig()?.demo;
  return (
    <main className="grid min-h-dvh place-items-center bg-page p-4">
      <title>Sign in · Malda Delivery</title>
      <div className="w-full max-w-md space-y-6 rounded-2xl border bg-white p-6 sm:p-10">
        <Brand />
        <div>
          <h1 className="text-3xl font-semibold">Staff sign-in</h1>
          <p className="mt-1 text-sm text-muted">Forgotten your password? An admin can set a new one.</p>
        </div>
        {demo && (
          <Notice tone="moving">
            This is the demo. Sign in as <b>admin</b> with the password <b>demo</b>.
          </Notice>
        )}
        <SignInForm />
      </div>
    </main>
  );
}

export function SignInAgain({ username }: { username: string }) {
  return (
    <Dialog
      title="Your session has ended"
      description="Sign in again to carry on. What you typed is still there."
    >
      <SignInForm username={username} />
    </Dialog>
  );
}
