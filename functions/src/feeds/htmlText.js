import { compile } from 'html-to-text';

const MAX_HTML_LENGTH = 50_000;
const MAX_URL_LENGTH = 1000;
const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

/** A list of one link, or of none unless the address is http(s). */
export function webLink(address = '', label) {
  const written = address.trim().replace(/^www\./i, 'https://$&');
  if (written.length > MAX_URL_LENGTH || !URL.canParse(written)) return [];
  const { href, protocol } = new URL(written);
  return /^https?:$/.test(protocol) ? [{ url: href, ...(label && { label }) }] : [];
}

const labelOf = (anchor) =>
  anchor.children
    .map((child) => child.data ?? child.children?.[0]?.data ?? '')
    .join('')
    .replace(/\s+/g, ' ')
    .replace(/^ |[ .]{1,3}$/g, '')
    .slice(0, 100);

const toText = compile({
  wordwrap: false,
  // Most authors write plain text, whose line breaks are its layout.
  preserveNewlines: true,
  limits: { maxDepth: 64 },
  formatters: {
    notedLink(anchor, walk, builder) {
      builder.metadata.links.push(...webLink(anchor.attribs.href, labelOf(anchor)));
      walk(anchor.children, builder);
    },
  },
  selectors: [
    { selector: 'a', format: 'notedLink' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    // A row to a line. Laying out a grid would allocate whatever a cell's colspan asks for.
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { suffix: ' ' },
    })),
    ...['img', 'hr', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...HEADINGS.map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

/** Reduces HTML, or plain text, to `{ text, links }`. */
export function readHtml(html = '') {
  const links = [];
  const text = toText(html.slice(0, MAX_HTML_LENGTH).replace(/\r\n?/g, '\n'), { links })
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
  return { text, links };
}
