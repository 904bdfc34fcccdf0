import * as Notifications from 'expo-notifications';
import { t } from '@/i18n';
import type { PushMessage } from './channel';

// In the foreground the app shows its own toast, so the notification only joins the phone's list.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** So that the next user of the phone does not read them. */
export const clearFromPhone = Notifications.dismissAllNotificationsAsync;

/** Permission is asked for here, when there is first something to show. */
export async function showOnPhone({ id, text }: PushMessage): Promise<void> {
  // Android asks for permission only once a channel exists; elsewhere this does nothing.
  await Notifications.setNotificationChannelAsync('notices', {
    name: t('menu.Notices'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  if (!(await Notifications.requestPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title: t('common.productName'), body: text },
    trigger: { channelId: 'notices' },
  });
}
