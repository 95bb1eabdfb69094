import { LIGHT_PALETTE } from '../../../core/theme/palette';
import type { Html } from './html';

const { page, text, secondaryText, mutedText, primary, border, outline, accent, tones } =
  LIGHT_PALETTE;

const TONE_RULES = Object.entries(tones)
  .map(([tone, colors]) => `.tone-${tone} { color: ${colors.text}; background: ${colors.fill}; }`)
  .join('\n');

// System fonts only: a linked font can print as blank text.
const SERIF_FONTS = 'Charter, Georgia, "Noto Serif", serif';
const SANS_FONTS = '-apple-system, Roboto, "Helvetica Neue", Arial, sans-serif';

export const STYLE_SHEET: Html = {
  markup: `<style>
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 9.5pt/1.4 ${SANS_FONTS}; color: ${text}; overflow-wrap: anywhere; }
h1, .team-name, .subtitle, .figure { font-family: ${SERIF_FONTS}; line-height: 1.2; }
h2, th, dt {
  font-size: 7.5pt; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase;
  color: ${mutedText};
}
h1 { margin-top: 20pt; font-size: 25pt; font-weight: 600; }
h2 { padding-bottom: 4pt; border-bottom: 1pt solid ${primary}; font-size: 8.5pt; color: ${primary}; break-after: avoid; }
section { margin-top: 18pt; }
section > p { margin-top: 7pt; }
ul { padding-left: 10pt; }
strong { font-weight: 600; }
footer { margin-top: 18pt; padding-top: 6pt; border-top: 0.5pt solid ${border}; break-before: avoid; }
footer, dl, tbody, tr, .notice, .signature, .no-page-break { break-inside: avoid; }

.letterhead { display: flex; justify-content: space-between; align-items: flex-end; gap: 24pt; padding-bottom: 10pt; border-bottom: 2pt solid ${primary}; }
.letterhead-accent { margin-top: 1.5pt; border-top: 0.5pt solid ${accent}; }
.team-name { flex: 1; font-size: 19pt; font-weight: 600; color: ${primary}; }
.team-details { max-width: 55%; text-align: right; }
.subtitle { margin-top: 3pt; font-size: 13pt; color: ${secondaryText}; }
.detail { font-size: 8.5pt; color: ${secondaryText}; }

dl { display: flex; flex-wrap: wrap; gap: 10pt 18pt; margin-top: 8pt; }
dl > div { flex: 1 1 20%; }
dd { margin-top: 2pt; }
.summary dl > div { flex: 1 1 auto; }
.summary dt, .figure { white-space: nowrap; }
.summary dd { min-width: 58pt; }
.summary dl { flex-wrap: nowrap; margin-top: 14pt; padding: 11pt 13pt; border-radius: 5pt; background: ${page}; }
.figure { font-size: 16pt; font-weight: 600; color: ${primary}; }
.notice { margin-top: 10pt; padding: 8pt 12pt; border: 0.75pt solid; border-radius: 5pt; }
.badge { display: inline-block; padding: 1pt 5pt; border-radius: 3pt; font-size: 8pt; font-weight: 600; white-space: nowrap; }

table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
thead { break-after: avoid; }
th, td { padding: 5pt 10pt 5pt 0; text-align: left; vertical-align: top; }
th { border-bottom: 0.75pt solid ${outline}; overflow-wrap: normal; }
th:last-child, td:last-child { padding-right: 0; }
tbody { border-bottom: 0.5pt solid ${border}; }
.numeric { text-align: right; white-space: nowrap; }
.row-note td { padding-top: 0; }
.defect { padding: 3pt 6pt; border-radius: 3pt; font-size: 8.5pt; }

.totals { width: 46%; min-width: max-content; margin: 8pt 0 0 auto; break-inside: avoid; break-before: avoid; }
.totals > div { display: flex; justify-content: space-between; align-items: baseline; gap: 18pt; padding: 3pt 0; }
.totals > .total { margin-top: 4pt; padding-top: 7pt; border-top: 1.5pt solid ${primary}; }

.signature { display: inline-block; width: 31%; margin: 10pt 2% 0 0; vertical-align: top; }
.signature-mark { display: flex; align-items: flex-end; height: 50pt; margin-bottom: 3pt; padding-bottom: 2pt; border-bottom: 0.75pt solid ${outline}; }
.signature svg { height: 100%; fill: none; stroke: ${text}; stroke-width: 6; stroke-linecap: round; stroke-linejoin: round; }
.blank-line { height: 26pt; border-bottom: 0.75pt solid ${outline}; }
.watermark { position: fixed; top: 38%; width: 100%; text-align: center; font: 600 110pt ${SERIF_FONTS}; color: ${tones.danger.text}; opacity: 0.08; transform: rotate(-28deg); }
${TONE_RULES}
</style>`,
};

/** Escapes all but letters and digits, so that `value` cannot end its CSS string or element. */
function escapeCssString(value: string): string {
  return value.replace(
    /[^a-z\d]/giu,
    (character) => `\\${character.codePointAt(0)?.toString(16)} `,
  );
}

/** Prints `title` and the page number in each bottom margin. Requires support for margin boxes. */
export function renderPageFooterStyle(title: string): Html {
  const textStyle = `font: 7.5pt ${SANS_FONTS}; color: ${mutedText};`;
  return {
    markup: `<style>
@page {
  @bottom-left { content: "${escapeCssString(title)}"; ${textStyle} }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); width: 70pt; ${textStyle} }
}
</style>`,
  };
}
