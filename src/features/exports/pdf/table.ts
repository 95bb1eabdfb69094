import { renderHtml, type Html, type HtmlContent } from './html';

export interface TableColumn<Row> {
  header: string;
  widthPct: number;
  isNumeric?: boolean;
  renderCell: (row: Row) => HtmlContent;
}

function getCellClass({ isNumeric }: { isNumeric?: boolean }): string {
  return isNumeric ? 'numeric' : '';
}

/** Renders nothing without rows. `renderNote` adds a full-width line that stays with its row. */
export function renderTable<Row>(
  rows: readonly Row[],
  columns: readonly TableColumn<Row>[],
  renderNote?: (row: Row) => HtmlContent,
): Html | null {
  if (rows.length === 0) return null;

  function renderRow(row: Row): Html {
    const cells = columns.map(
      (column) => renderHtml`<td class="${getCellClass(column)}">${column.renderCell(row)}</td>`,
    );
    const note = renderNote?.(row);
    const noteRow =
      note &&
      renderHtml`<tr class="row-note">
        <td colspan="${columns.length}">${note}</td>
      </tr>`;
    return renderHtml`<tbody>
      <tr>
        ${cells}
      </tr>
      ${noteRow}
    </tbody>`;
  }

  const headers = columns.map(
    (column) =>
      renderHtml`<th class="${getCellClass(column)}" width="${column.widthPct}%">${column.header}</th>`,
  );
  return renderHtml`<table>
    <thead>
      <tr>
        ${headers}
      </tr>
    </thead>
    ${rows.map(renderRow)}
  </table>`;
}
