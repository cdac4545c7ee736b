import { usePartner } from '@/hooks/usePartner';
import { DocumentsScreen } from './DocumentsScreen';
import { RegistrationScreen } from './RegistrationScreen';
import { VerificationStatusScreen } from './VerificationStatusScreen';

/** The step follows from what the server holds, so an unfinished sign-up resumes on any phone. */
export function JoiningScreen() {
  const { name, status } = usePartner();
  if (name === null) return <RegistrationScreen />;
  return status === 'registering' ? <DocumentsScreen /> : <VerificationStatusScreen />;
}
