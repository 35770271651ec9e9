// Live data is published by squares of about 28 km, which repeat across Britain in a tile of 8 by
// 6. That fixes the number of documents, and spreads each conurbation over several.
const SQUARE = { lat: 0.25, lon: 0.4 };
const TILE = { rows: 8, columns: 6 };
// Four squares meet in central London, which has a quarter of the country's buses.
const CORNER = { lat: 45.5, lon: -12.12 };

export function shardAt({ lat, lon }) {
  const row = Math.floor(Math.abs(lat - CORNER.lat) / SQUARE.lat) % TILE.rows;
  const column = Math.floor(Math.abs(lon - CORNER.lon) / SQUARE.lon) % TILE.columns;
  return row * TILE.columns + column;
}

export const PLATES_SHARD = 'plates';
export const SHARD_COUNT = TILE.rows * TILE.columns + 1;
export const STATUS_PATH = 'busLive/status';
export const shardPath = (shard) => `busLive/shard-${shard}`;
