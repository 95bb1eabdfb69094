// Mail clients drop style sheets and most layout rules, hence inline styles and tables.
// No function here escapes its arguments, so none may be given text that a user entered.

const COLORS = {
  page: '#F7F3E8',
  card: '#FFFFFF',
  border: '#D9D1BF',
  recessed: '#EFE9D8',
  text: '#1A1A1A',
  secondaryText: '#5A5248',
  primary: '#1F3A2E',
  onPrimary: '#FFFFFF',
};
const TITLE_FONT = "'Source Serif 4',Georgia,serif";
const BODY_FONT = "Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif";

export function renderParagraph(text: string): string {
  return `<p style="margin:16px 0 0;font:16px/24px ${BODY_FONT};color:${COLORS.secondaryText}">${text}</p>`;
}

export function renderButton(label: string, url: string): string {
  return `<a href="${url}" style="display:block;margin:24px 0;padding:16px;border-radius:12px;background:${COLORS.primary};color:${COLORS.onPrimary};font:600 17px/24px ${BODY_FONT};text-align:center;text-decoration:none">${label}</a>`;
}

export function renderCode(code: string): string {
  return `<p style="margin:12px 0 24px;padding:16px;border-radius:12px;background:${COLORS.recessed};color:${COLORS.text};font:600 32px/40px ${BODY_FONT};letter-spacing:6px;text-align:center">${code}</p>`;
}

export function renderDocument(title: string, blocks: string[]): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light">
<title>${title}</title>
</head>
<body style="margin:0;padding:32px 16px;background:${COLORS.page}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
<tr><td style="padding:0 4px 16px;font:600 22px/28px ${TITLE_FONT};color:${COLORS.primary}">Throwline</td></tr>
<tr><td style="padding:24px;border:1px solid ${COLORS.border};border-radius:16px;background:${COLORS.card}">
<h1 style="margin:0;font:600 26px/32px ${TITLE_FONT};color:${COLORS.text}">${title}</h1>
${blocks.join('\n')}
</td></tr>
</table>
</body>
</html>`;
}
