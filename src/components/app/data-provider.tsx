import { QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { useSession } from '@/hooks/account/use-session';
import { ApiContext } from '@/hooks/app/use-api';
import { useAppServices } from '@/hooks/app/use-app-services';
import { createAppRuntime } from '@/services/app-runtime';
import { resetQueriesForNewUser } from '@/services/query/query-client';

type RestoreResult = { status: 'pending' | 'success' } | { status: 'error'; error: unknown };

/** Renders its children once the stored data is in memory, so their first frame shows it. */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useAppServices();
  const [runtime] = useState(() => createAppRuntime(services));
  const [restoreResult, setRestoreResult] = useState<RestoreResult>({ status: 'pending' });

  useEffect(() => {
    runtime.restoreState().then(
      () => {
        setRestoreResult({ status: 'success' });
      },
      (error: unknown) => {
        setRestoreResult({ status: 'error', error });
      },
    );
    return runtime.startListeners();
  }, [runtime]);

  if (restoreResult.status === 'error') throw restoreResult.error;
  if (restoreResult.status === 'pending') return null;

  return (
    <ApiContext value={runtime.api}>
      <QueryClientProvider client={runtime.queryClient}>
        {children}
        <UserChangeListener />
      </QueryClientProvider>
    </ApiContext>
  );
}

function UserChangeListener(): null {
  const queryClient = useQueryClient();
  const userId = useSession().user?.id;
  const previousUserIdRef = useRef(userId);

  useEffect(() => {
    if (previousUserIdRef.current === userId) return;
    previousUserIdRef.current = userId;
    void resetQueriesForNewUser(queryClient);
  }, [queryClient, userId]);

  return null;
}
