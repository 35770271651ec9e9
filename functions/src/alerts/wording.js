export const oneLine = (text) => text.replace(/\s+/g, ' ').trim();

/** Cuts at a space, so that neither a word nor an emoji is split. */
export const shorten = (text, length) =>
  text.length <= length ? text : `${text.slice(0, length - 1).replace(/\s+\S{0,40}$/, '')}…`;

export const firstSentence = (text) =>
  oneLine(text)
    .split(/(?<!\bSt)\.(?: |$)/)[0]
    .trim();

/** Equal for two spellings of a line: `x1` and `X1`; `blueline`, `BLUE` and `Blue_Line`. */
export const lineKey = (name = '') =>
  name
    .toUpperCase()
    .replaceAll('&', 'AND')
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/(?<=\p{L}{3})LINE$/u, '');
