import { z } from 'zod';
import { createDeviceStore, listOf } from '../../services/deviceStore';
import { rankOf, SEVERITIES } from './severities';

const MOST_REMEMBERED = 500;

const useReadAlerts = createDeviceStore('readAlerts', {
  read: listOf(z.object({ id: z.string(), severity: z.enum(Object.keys(SEVERITIES)) })),
});

export function markRead(alerts) {
  const marks = alerts.map(({ id, severity }) => ({ id, severity }));
  useReadAlerts.setState(({ read }) => ({
    read: [...marks, ...read.filter(({ id }) => !marks.some((mark) => mark.id === id))].slice(
      0,
      MOST_REMEMBERED,
    ),
  }));
}

// Gives a test for warnings and severe alerts not yet read. One that gets worse is unread again.
export function useIsUnread() {
  const read = useReadAlerts((state) => state.read);
  return (alert) =>
    alert.severity !== 'info' &&
    !read.some((mark) => mark.id === alert.id && rankOf(mark) >= rankOf(alert));
}
