import type { Passkey, Tokens } from '@partner/domain/contract/auth';
import type { Page } from '@partner/domain/contract/fields';
import { useMutation, useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { create, get, isSupported } from 'react-native-passkeys';
import { showError, showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { phoneModel } from '@/platform/phone-model';
import { ApiError } from '@/services/api/api-error';
import { useAppState } from './useAppState';

/** A phone build must be tied to the domain. A browser allows passkeys on a name but never on an IP address. */
const onPasskeyDomain = (): boolean =>
  Platform.OS === 'web'
    ? !/^[\d.]+$|:/.test(location.hostname)
    : Boolean(Constants.expoConfig?.extra?.passkeyDomain);

export function usePasskeysAvailable(): boolean {
  return useAppState((state) => state.config?.passkeys === true) && onPasskeyDomain() && isSupported();
}

/** The platforms tell a cancelled prompt from a missing passkey in no common way, so one sentence covers both. */
const showFailure = (error: unknown, promptFailed: string, retry: () => void) =>
  error instanceof ApiError ? showError(error, retry) : showToast(promptFailed);

/** Android may leave out `rawId`, which in JSON is the same text as `id`. */
function answerOf<Credential extends { id: string }>(credential: Credential | null) {
  if (!credential) throw new Error('The prompt gave no passkey');
  return { ...credential, rawId: credential.id };
}

export function usePasskeySignIn() {
  const { t } = useTranslation('account');
  const { api, session } = useServices();
  const signIn = useMutation({
    mutationFn: async () => {
      const options = await api.post<Parameters<typeof get>[0]>(
        '/auth/passkey/options',
        {},
        { anonymous: true },
      );
      const answer = answerOf(await get(options));
      await session.adopt(await api.post<Tokens>('/auth/passkey/verify', answer, { anonymous: true }));
    },
    onError: (error): void => showFailure(error, t('passkeys.notUsed'), () => signIn.mutate()),
  });
  return signIn;
}

export function usePasskeys() {
  const { t } = useTranslation('account');
  const { api } = useServices();
  const list = useQuery({
    queryKey: ['passkeys'],
    queryFn: async () => (await api.get<Page<Passkey>>('/passkeys')).items,
  });
  const add = useMutation({
    mutationFn: async () => {
      const answer = answerOf(
        await create(await api.post<Parameters<typeof create>[0]>('/passkeys/options')),
      );
      await api.post('/passkeys', { ...answer, deviceName: phoneModel || undefined });
    },
    onError: (error): void => showFailure(error, t('passkeys.notMade'), () => add.mutate()),
    onSettled: () => void list.refetch(),
  });
  const remove = useMutation({
    mutationFn: (id: string) => api.delete(`/passkeys/${id}`),
    onError: (error, id): void => showError(error, () => remove.mutate(id)),
    onSettled: () => void list.refetch(),
  });
  return { list, add, remove };
}
