import { bisectLeft } from 'd3-array';

// An outward code and as much of the inward code as has been typed, without the space.
const POSTCODE_START = /^([A-Z]{1,2})\d[A-Z\d]?(\d[A-Z]{0,2})?$/;
const AREAS_OUTSIDE_BRITAIN = ['BT', 'GY', 'IM', 'JE'];

const compact = (text) => text.toUpperCase().replace(/[\s-]/g, '');

/** The leading letters of text that reads as a postcode, such as LS. */
export const postcodeArea = (text) => compact(text).match(POSTCODE_START)?.[1];

export const isForeignPostcode = (text) => AREAS_OUTSIDE_BRITAIN.includes(postcodeArea(text));

/** An area is stored as sorted lines, far lighter than 1.7 million objects. */
export const postcodeLine = ({ name, locality, lat, lon }) =>
  [name, locality, lat.toFixed(5), lon.toFixed(5)].join('\t');

function toResult(line) {
  const [name, locality, lat, lon] = line.split('\t');
  const place = { type: 'place', kind: 'postcode', id: compact(name), name, locality };
  return { ...place, lat: Number(lat), lon: Number(lon) };
}

export function findPostcodes(lines, text, limit) {
  const code = compact(text);
  const typedSpace = text.search(/[\s-]/);
  // Without a space, LS14 may be the district LS14 or the start of LS1 4DY.
  const cuts = [...new Set([typedSpace, 4, 3, 2])].filter((cut) => cut > 1 && cut <= code.length);
  return cuts
    .flatMap((cut) => {
      const start = `${code.slice(0, cut)} ${code.slice(cut)}`;
      const from = bisectLeft(lines, start);
      return lines.slice(from, from + limit).filter((line) => line.startsWith(start));
    })
    .slice(0, limit)
    .map(toResult);
}
