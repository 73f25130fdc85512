// Writes Pretendard's advance widths, so that the domain can lay out text without a renderer.
import { writeFileSync } from 'node:fs';
import { openSync, type Font } from 'fontkit';

const OUTPUT_PATH = 'src/domain/font-metrics.json';
/** Latin, Greek and Cyrillic. */
const LAST_ALPHABETIC_CODE_POINT = 0x45f;
const PUNCTUATION = '–—‘’“”…';

/** Maps each character to its advance width, in hundredths of an em and rounded up. */
function readAdvanceWidths(fontName: string): Record<string, number> {
  const font = openSync(`assets/fonts/${fontName}.otf`) as Font;
  const characters = font.characterSet
    .filter((codePoint) => codePoint <= LAST_ALPHABETIC_CODE_POINT)
    .map((codePoint) => String.fromCodePoint(codePoint));
  return Object.fromEntries(
    [...characters, ...PUNCTUATION].map((character) => [
      character,
      Math.ceil((100 * font.layout(character).advanceWidth) / font.unitsPerEm),
    ]),
  );
}

const metrics = { regular: readAdvanceWidths('Pretendard-Regular'), bold: readAdvanceWidths('Pretendard-Bold') };
writeFileSync(OUTPUT_PATH, `${JSON.stringify(metrics)}\n`);
