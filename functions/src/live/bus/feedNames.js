export const POSITION_FEEDS = ['busRealtime', 'busSiri'];
export const BUS_FEEDS = [...POSITION_FEEDS, 'busCancellations'];
