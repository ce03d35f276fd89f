import { useQuery } from '@tanstack/react-query';

import type { NotificationPermission } from '@/services/notifications';
import { useServices } from '@/services/services-context';

/** Returns undefined until the permission has been read. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  return useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => notifications.getPermission(),
  }).data;
}
