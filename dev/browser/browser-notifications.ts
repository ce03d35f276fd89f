import type { NotificationPermission, Notifications } from '@/services/notifications';

import { createFakeNotifications } from '../fakes/fake-notifications';

const BANNER_TIMEOUT_MS = 5000;
const BANNER_STYLE = `
  position: fixed; inset: 8px 8px auto; padding: 12px 16px; border: 0; border-radius: 20px;
  background: #333; color: #fff; font: 15px/20px system-ui; text-align: left; white-space: pre-line`;

/** Imitates the system's notification banner, including its tap. */
export function createBrowserNotifications(permission: NotificationPermission): Notifications {
  const notifications = createFakeNotifications(permission, ({ title, body, path }) => {
    const banner = document.createElement('button');
    banner.textContent = `${title}\n${body}`;
    banner.style.cssText = BANNER_STYLE;
    banner.addEventListener('click', () => {
      banner.remove();
      notifications.tapNotification(path);
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_TIMEOUT_MS);
  });
  return notifications;
}
