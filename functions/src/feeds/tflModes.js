/** Our mode for each of TfL's. */
export const TFL_MODES = new Map([
  ['tube', 'metro'],
  ['dlr', 'metro'],
  ['cable-car', 'metro'],
  ['tram', 'tram'],
  ['overground', 'rail'],
  ['elizabeth-line', 'rail'],
  ['bus', 'bus'],
  ['river-bus', 'ferry'],
]);
