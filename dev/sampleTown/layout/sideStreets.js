import seedrandom from 'seedrandom';
import { isBuiltUp } from './districts.js';
import { blocksFromRiver, isOpenGround } from './landscape.js';
import { between, blockKey, junctionsAlong, pairsOf, range } from './lattice.js';
import { countryRoads, mainStreets } from './mainStreets.js';
import { RAILWAY_ROW } from './railLines.js';

// A prime number of first words, so that stepping through both lists repeats no name.
const FIRST_WORDS = `Albert Alder Alma Ash Barley Beech Belmont Birch Bramble Brook Byron Cedar
  Chapel Cherry Chestnut Church Clarence Clover Cooper Coronation Cromwell Dale Devon Drovers Elm
  Fairfield Fern Forge Foxglove Garden Glebe Gordon Granby Grange Hawthorn Hazel Heather Heron
  Holly Hope Ivy Juniper Kestrel King Larch Laurel Lime Linden Malthouse Manor Maple Milton
  Nelson Oak Orchard Poplar Primrose Prospect Quarry Rectory Regent Rowan Rutland Saddlers School
  Spencer Spring Sycamore Tanners Union Vine Walnut Warwick Weavers Wellington Willow Windmill Wren
  York`.split(/\s+/);
const LAST_WORDS = `Street Road Lane Avenue Drive Grove Terrace Way Crescent Close Row Walk Rise
  Gardens Place`.split(/\s+/);

const COLUMNS = range(-156, 181);
const ROWS = range(-27, 27);

const mainBlocks = new Set(
  [...mainStreets, ...countryRoads].flatMap(({ corners }) =>
    pairsOf(junctionsAlong(corners)).map((block) => blockKey(...block)),
  ),
);

function canBuild(from, to) {
  const middle = between(from, to, 0.5);
  return (
    isBuiltUp(middle) &&
    !isOpenGround(middle) &&
    !mainBlocks.has(blockKey(from, to)) &&
    middle[1] !== RAILWAY_ROW &&
    [from, middle, to].every((place) => blocksFromRiver(place) > 0.6)
  );
}

/** Breaks one row or column of the lattice into streets a few blocks long. */
function streetsAlong(junctions, random) {
  const streets = [[]];
  for (const [from, to] of pairsOf(junctions)) {
    const street = streets.at(-1);
    const endsHere = street.length > 2 && random() < street.length / 11;
    if (endsHere || !canBuild(from, to)) streets.push([]);
    else street.push(...(street.length ? [to] : [from, to]));
  }
  return streets.filter((street) => street.length > 0);
}

const random = seedrandom('side streets');

export const sideStreets = [
  ...ROWS.map((v) => COLUMNS.map((u) => [u, v])),
  ...COLUMNS.map((u) => ROWS.map((v) => [u, v])),
]
  .flatMap((junctions) => streetsAlong(junctions, random))
  .map((corners, index) => ({
    name: `${FIRST_WORDS[(index * 29) % FIRST_WORDS.length]} ${LAST_WORDS[index % LAST_WORDS.length]}`,
    corners,
  }));
