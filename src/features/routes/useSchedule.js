import { useState } from 'react';
import { MINUTE_MS } from '../../format/time';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useNow } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import { scheduleDays } from './scheduleDays';

export function useSchedule(routeId) {
  const now = useNow(MINUTE_MS / 2);
  const [chosenDate, setDate] = useState();
  const [chosenDirection, setDirection] = useState();
  const days = scheduleDays(now);
  // At midnight the chosen day may drop out of the week.
  const { date } = days.find((day) => day.date === chosenDate) ?? days[0];

  const query = useServerQuery({
    path: `/routes/${encodeURIComponent(routeId)}/schedule`,
    params: { date },
    staleMs: 30 * MINUTE_MS,
    saveAs: `schedule.${routeId}.${date}`,
  });
  // The name, map and stops stay while another day loads. Its times are never borrowed.
  const { route, directions = [] } = useLastDefined(query.data, routeId) ?? {};
  const direction = directions.find(({ id }) => id === chosenDirection) ?? directions[0];

  return { query, now, route, days, date, setDate, directions, direction, setDirection };
}
