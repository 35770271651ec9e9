/** A notice posted at one stop. With `wording`, it marks only the trains that those words name. */
export const placePostedScope = ({ stop, closed, wording, quiet }, { atlas } = {}) => ({
  stopIds: [atlas?.stop(stop.id)?.id ?? stop.id],
  services: wording === undefined ? undefined : { wording },
  namesStops: true,
  closed,
  mayNotStop: closed,
  quiet,
});
