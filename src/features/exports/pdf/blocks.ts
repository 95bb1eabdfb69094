import type { Tone } from '../../../core/theme/palette';
import { renderHtml, type Html, type HtmlContent } from './html';

export type Fact = readonly [label: string, value: HtmlContent];

export function renderBadge(label: string, tone: Tone): Html {
  return renderHtml`<span class="badge tone-${tone}">${label}</span>`;
}

export function renderFigure(value: string | number): Html {
  return renderHtml`<span class="figure">${value}</span>`;
}

/** Renders a line of secondary text for each of `lines` that has content. */
export function renderDetails(...lines: HtmlContent[]): Html[] {
  return lines.filter(Boolean).map((line) => renderHtml`<div class="detail">${line}</div>`);
}

export function renderNameWithDetails(name: HtmlContent, ...lines: HtmlContent[]): Html {
  return renderHtml`<strong>${name}</strong>${renderDetails(...lines)}`;
}

export function renderNotice(title: string, message: string, tone: Tone): Html {
  return renderHtml`<p class="notice tone-${tone}"><strong>${title}</strong> ${message}</p>`;
}

/** Renders `facts` in a row, without those that have no value. */
export function renderFacts(facts: readonly Fact[]): Html {
  const items = facts
    .filter(([, value]) => Boolean(value))
    .map(
      ([label, value]) =>
        renderHtml`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    );
  return renderHtml`<dl>${items}</dl>`;
}

/** Renders nothing when there is no content. */
export function renderSection(title: string, content: HtmlContent): Html | null {
  return content
    ? renderHtml`<section>
        <h2>${title}</h2>
        ${content}
      </section>`
    : null;
}

export function renderTextSection(title: string, text: string | null): Html | null {
  return renderSection(title, text && renderHtml`<p>${text}</p>`);
}

export function avoidPageBreak(content: HtmlContent): Html {
  return renderHtml`<div class="no-page-break">${content}</div>`;
}

/** Renders a line to fill in by hand under each label. */
export function renderBlankFields(...labels: string[]): Html {
  return renderFacts(labels.map((label) => [label, renderHtml`<div class="blank-line"></div>`]));
}
