import { joinDetails } from '../../../core/text';
import type { Team } from '../../../domain/records/team';
import type { ExportFile } from '../exportFile';
import { renderDetails, renderFacts, type Fact } from './blocks';
import { renderHtml, type Html, type HtmlContent } from './html';
import { renderPageFooterStyle, STYLE_SHEET } from './styleSheet';

interface PdfDocument {
  title: string;
  subtitle: string;
  /** Defaults to the title and subtitle. */
  fileTitle?: string;
  summary: Fact[];
  body: HtmlContent;
  footnote: string;
}

function renderLetterhead({ name, address, phone, email, taxNumber }: Team): Html {
  const details = renderDetails(
    joinDetails(address),
    joinDetails(phone, email),
    taxNumber && `Tax number ${taxNumber}`,
  );
  return renderHtml`
    <header class="letterhead">
      <div class="team-name">${name}</div>
      <div class="team-details">${details}</div>
    </header>
    <div class="letterhead-accent"></div>
  `;
}

/** Renders a document under the team's letterhead. The printer adds the page margins. */
export function buildPdfFile(team: Team, pdfDocument: PdfDocument): ExportFile {
  const { title, subtitle, summary, body, footnote } = pdfDocument;
  const fileTitle = joinDetails(pdfDocument.fileTitle ?? `${title} - ${subtitle}`);
  const { markup } = renderHtml`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${fileTitle}</title>
        ${STYLE_SHEET} ${renderPageFooterStyle(fileTitle)}
      </head>
      <body>
        ${renderLetterhead(team)}
        <h1>${title}</h1>
        <p class="subtitle">${subtitle}</p>
        <div class="summary">${renderFacts(summary)}</div>
        ${body}
        <footer class="detail">${footnote}</footer>
      </body>
    </html>`;
  return { format: 'pdf', title: fileTitle, content: markup };
}
