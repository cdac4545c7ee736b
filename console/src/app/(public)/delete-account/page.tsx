'use client';

import { QueryClientProvider } from '@tanstack/react-query';
import { DeletionRequest } from '@/deletion/DeletionRequest';
import { queryClient } from '@/lib/query-client';

export default function DeleteAccountPage() {
  return (
    <QueryClientProvider client={queryClient}>
      <DeletionRequest />
    </QueryClientProvider>
  );
}
