import { SaxesParser } from 'saxes';
import { FeedError } from './download.js';

const MAX_DEPTH = 32;
const MAX_RECORD_ELEMENTS = 200_000;

const withoutPrefix = (name) => name.slice(name.indexOf(':') + 1);

/**
 * Streams XML from chunks of bytes, and calls `onRecord` with each `record` element (a name or a
 * list of names) as `{ name, attributes, text, children }`.
 * Throws unless the document is whole and its root is `root`.
 */
export async function eachXmlRecord(chunks, { root, record }, onRecord) {
  const parser = new SaxesParser({ position: false });
  const open = [];
  const records = [record].flat();
  let depth = 0;
  let elements = 0;

  parser.on('error', (error) => {
    throw new FeedError(`Not well-formed XML: ${error.message}`);
  });
  parser.on('opentag', (tag) => {
    const name = withoutPrefix(tag.name);
    if (depth === 0 && name !== root) throw new FeedError(`Expected <${root}>, got <${name}>`);
    if (++depth > MAX_DEPTH) throw new FeedError(`The XML is nested over ${MAX_DEPTH} deep`);
    if (open.length === 0 && !records.includes(name)) return;
    elements = open.length === 0 ? 1 : elements + 1;
    if (elements > MAX_RECORD_ELEMENTS) {
      throw new FeedError(`An XML record has over ${MAX_RECORD_ELEMENTS} elements`);
    }
    const element = { name, attributes: tag.attributes, text: '', children: [] };
    open.at(-1)?.children.push(element);
    open.push(element);
  });
  const addText = (text) => {
    if (open.length > 0) open[open.length - 1].text += text;
  };
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => {
    depth--;
    const element = open.pop();
    if (element && open.length === 0) onRecord(element);
  });

  const decoder = new TextDecoder();
  for await (const chunk of chunks) parser.write(decoder.decode(chunk, { stream: true }));
  parser.close();
}

/** Every element reached by following `names` down from `element`. */
export const elementsAt = (element, ...names) =>
  names.reduce(
    (found, name) => found.flatMap(({ children }) => children.filter((c) => c.name === name)),
    [element],
  );

/** The first element at `names`, or undefined. */
export function elementAt(element, ...names) {
  let found = element;
  for (const name of names) found = found?.children.find((child) => child.name === name);
  return found;
}

/** The trimmed text of the first element at `names`, or undefined when absent or blank. */
export const textAt = (element, ...names) => elementAt(element, ...names)?.text.trim() || undefined;
