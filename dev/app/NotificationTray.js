import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, IconButton, ListRow } from '../../src/components';
import { space } from '../../src/config/theme';
import { dismissNotification, openNotification, useTray } from './standIns/localPushService';

export function NotificationTray() {
  const { notifications } = useTray();
  return (
    <ScrollView style={styles.tray}>
      {notifications.map((notification) => (
        <Card key={notification.id} style={styles.card}>
          <ListRow
            testID="notification"
            icon={Bell}
            title={notification.title}
            subtitle={notification.body}
            onPress={() => openNotification(notification)}
            style={styles.message}
          />
          <IconButton
            icon={X}
            label="Dismiss notification"
            onPress={() => dismissNotification(notification)}
          />
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: { flexGrow: 0, maxHeight: '25%' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.sm,
    marginBottom: space.sm,
  },
  message: { flex: 1, paddingRight: 0 },
});
