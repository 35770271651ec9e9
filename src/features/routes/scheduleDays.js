import { inLondon } from '../../format/time';

const DAYS_ON_OFFER = 7;

// Today and the next six days in London, whatever zone the phone is in.
export function scheduleDays(now) {
  return Array.from({ length: DAYS_ON_OFFER }, (_, days) => {
    const day = inLondon(now).plus({ days });
    return {
      date: day.toISODate(),
      weekday: days === 0 ? 'Today' : day.toFormat('ccc'),
      number: day.day,
      spoken: day.toFormat(days === 0 ? "'Today,' d LLLL" : 'cccc d LLLL'),
    };
  });
}
