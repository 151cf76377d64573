import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** The height of Inter's capitals, as a fraction of the font size. */
const CAP_HEIGHT = 0.73;
/** pdf.js appends a gap of up to this fraction to the text before it, as a space. */
const MAX_GAP_AS_SPACE = 0.6;

/** Each piece of text on the first page as pdf.js finds it, with the corners of its capitals. */
export async function readPdfText(pdf: Uint8Array) {
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const { items } = await (await document.getPage(1)).getTextContent();
  await document.destroy();
  return items
    .filter(({ str }) => str.trim() !== '')
    .map(({ str, width, transform: [scaleX, skewY, , , x, y] }) => {
      const widthEm =
        width / Math.hypot(scaleX, skewY) - (str.endsWith(' ') ? MAX_GAP_AS_SPACE : 0);
      const corners = [
        [0, 0],
        [widthEm, 0],
        [widthEm, CAP_HEIGHT],
        [0, CAP_HEIGHT],
      ].map(([along, up]) => [x + along * scaleX - up * skewY, y + along * skewY + up * scaleX]);
      return {
        text: str,
        corners,
        axes: [
          [scaleX, skewY],
          [-skewY, scaleX],
        ],
      };
    });
}

function areOverlapping(first, second) {
  return [...first.axes, ...second.axes].every(([axisX, axisY]) => {
    const [firstRange, secondRange] = [first, second].map(({ corners }) =>
      corners.map(([x, y]) => x * axisX + y * axisY),
    );
    return (
      Math.min(...firstRange) < Math.max(...secondRange) &&
      Math.min(...secondRange) < Math.max(...firstRange)
    );
  });
}

/** Overlapping text, and runway ends that lack their label on the map. */
export async function listDiagramFaults({ airfield, drawPdf }) {
  const items = await readPdfText(await drawPdf());
  const overlaps = items.flatMap((item, index) =>
    items
      .slice(0, index)
      .filter((earlier) => areOverlapping(earlier, item))
      .map((earlier) => `"${earlier.text}" overlaps "${item.text}"`),
  );
  // The runway table writes "09 / 27"; pdf.js joins two labels that lie side by side.
  const mapWords = items.flatMap(({ text }) => (text.includes(' / ') ? [] : text.split(' ')));
  const omissions = airfield.runways
    .flatMap(({ ends }) => ends)
    .filter(({ ident }) => !mapWords.includes(ident))
    .map(({ ident }) => `runway ${ident} has no label`);
  return [...overlaps, ...omissions].map((fault) => `${airfield.airport.icao}: ${fault}`);
}
