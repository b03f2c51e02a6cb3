import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationPermission } from '@/services/alerts/push-gateway';

import { useAppServices } from '../app/use-app-services';
import { useErrorToast } from '../ui/use-error-toast';

const PERMISSION_QUERY_KEY = ['notification-permission'];
const REQUEST_MUTATION_KEY = ['notification-permission-request'];

/** Read again on each return to the foreground, because the system settings can change it. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { pushGateway } = useAppServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => pushGateway.getPermission(),
    refetchOnWindowFocus: 'always',
  }).data;
}

export function useNotificationPermissionRequest(): {
  requestPermission: () => void;
  /** True during a request from any component. */
  isPromptOpen: boolean;
} {
  const { pushGateway } = useAppServices();
  const queryClient = useQueryClient();
  const isPromptOpen = useIsMutating({ mutationKey: REQUEST_MUTATION_KEY }) > 0;
  const { mutate } = useMutation({
    mutationKey: REQUEST_MUTATION_KEY,
    mutationFn: () => pushGateway.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
    onError: useErrorToast(),
  });

  return {
    requestPermission() {
      mutate();
    },
    isPromptOpen,
  };
}
