import { deserialize, serialize } from 'node:v8';

const MAX_DOCUMENT_BYTES = 1_048_487;
const MAX_QUERY_VALUES = 30;

const OPERATORS = {
  '==': (field, value) => field === value,
  '<': (field, value) => field < value,
  '<=': (field, value) => field <= value,
  '>': (field, value) => field > value,
  '>=': (field, value) => field >= value,
  in: (field, values) => values.includes(field),
  'array-contains': (field, value) => field?.includes(value),
  'array-contains-any': (field, values) => field?.some((item) => values.includes(item)),
};

/** Firestore's stand-in, with its size limits. `usage` counts what Firestore would bill. */
export function createMemoryStore() {
  const collections = new Map();
  const usage = { reads: 0, writes: 0, deletes: 0, largestBytes: 0 };

  function documentsIn(name) {
    if (!collections.has(name)) collections.set(name, new Map());
    return collections.get(name);
  }

  function locate(path) {
    const [name, id, ...rest] = path.split('/');
    if (!id || rest.length > 0) throw new Error(`${path} is not of the form collection/id`);
    return [documentsIn(name), id];
  }

  function read(path) {
    const [documents, id] = locate(path);
    usage.reads++;
    return documents.has(id) ? deserialize(documents.get(id).bytes) : null;
  }

  function write(path, data) {
    const [documents, id] = locate(path);
    const bytes = serialize(data);
    if (bytes.length > MAX_DOCUMENT_BYTES) throw new Error(`${path} is over 1 MiB`);
    usage.writes++;
    usage.largestBytes = Math.max(usage.largestBytes, bytes.length);
    documents.set(id, { bytes, fields: deserialize(bytes) });
  }

  function remove(path) {
    const [documents, id] = locate(path);
    usage.deletes++;
    documents.delete(id);
  }

  function findIds(collection, { where, limit, after = '' } = {}) {
    const [field, operator, value] = where ?? [];
    if (Array.isArray(value) && value.length > MAX_QUERY_VALUES) {
      throw new Error(`A query takes ${MAX_QUERY_VALUES} values at most`);
    }
    const ids = [];
    for (const [id, { fields }] of documentsIn(collection)) {
      if (id > after && (!where || OPERATORS[operator](fields[field], value))) ids.push(id);
    }
    if (ids.length === 0) usage.reads++;
    return ids.sort().slice(0, limit);
  }

  return {
    usage,
    get: async (path) => read(path),
    getMany: async (paths) => paths.map(read),
    set: async (path, data) => write(path, data),
    setMany: async (entries) => entries.forEach(([path, data]) => write(path, data)),
    delete: async (paths) => paths.forEach(remove),

    async listIds(collection) {
      const ids = findIds(collection);
      usage.reads += ids.length;
      return ids;
    },

    query: async (collection, options) =>
      findIds(collection, options).map((id) => ({ id, data: read(`${collection}/${id}`) })),

    async update(path, change) {
      const next = change(read(path));
      if (next === null) remove(path);
      else if (next !== undefined) write(path, next);
      return next;
    },
  };
}
