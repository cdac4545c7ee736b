import type { Page } from '@partner/domain/contract/fields';
import type { Partner, PartnerDocument } from '@partner/domain/contract/partner';
import { needsPhoto, type DocumentKind } from '@partner/domain/rules/documents';
import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { showError } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useServerEvent } from './useServerEvent';

export const DOCUMENTS_KEY = ['documents'];

function useShowDocument() {
  const queryClient = useQueryClient();
  return (changed: PartnerDocument) => {
    queryClient.setQueryData<PartnerDocument[]>(DOCUMENTS_KEY, (all) =>
      all?.map((document) => (document.kind === changed.kind ? changed : document)),
    );
    // A read that was already under way would put the old state back.
    void queryClient.invalidateQueries({ queryKey: DOCUMENTS_KEY });
  };
}

export function useDocuments() {
  const { api } = useServices();
  useServerEvent('document:update', useShowDocument());
  return useQuery({
    queryKey: DOCUMENTS_KEY,
    queryFn: async () => (await api.get<Page<PartnerDocument>>('/documents')).items,
  });
}

/** After a failure the photo stays in `variables`, so a retry needs no new one. */
export function useDocumentUpload(kind: DocumentKind) {
  const { api } = useServices();
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationKey: DOCUMENTS_KEY,
    mutationFn: (uri: string) =>
      api.upload<PartnerDocument>('/documents', {
        fields: { kind },
        file: { field: 'file', uri },
        onProgress: setProgress,
      }),
    onMutate: () => setProgress(0),
    onSuccess: useShowDocument(),
  });
  return { upload, progress };
}

export function useSubmission(documents: PartnerDocument[] | undefined) {
  const { api, session } = useServices();
  const uploading = useIsMutating({ mutationKey: DOCUMENTS_KEY }) > 0;
  const submission = useMutation({
    mutationFn: () => api.post<Partner>('/partner/submit'),
    onSuccess: (partner) => session.setPartner(partner),
    onError: (error): void => showError(error, submit),
  });
  const submit = () => submission.mutate();
  const photosNeeded = documents?.filter(needsPhoto).length;
  return { submit, busy: submission.isPending, photosNeeded, ready: photosNeeded === 0 && !uploading };
}
