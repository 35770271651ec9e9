import Papa from 'papaparse';

/** Streams a CSV file, calling `onRow` with each row's fields, the header's included. */
export const eachCsvRow = (stream, onRow) =>
  new Promise((resolve, reject) => {
    Papa.parse(stream.setEncoding('utf8'), {
      delimiter: ',',
      skipEmptyLines: true,
      beforeFirstChunk: (text) => text.trimStart(),
      chunk: ({ data }) => data.forEach((row) => onRow(row)),
      complete: resolve,
      error: reject,
    });
  });
