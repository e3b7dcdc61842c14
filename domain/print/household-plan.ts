import { html, type TrustedHtml } from '../common/html';
import { PAGE_BOX, PRINT_COLORS, renderPrintDocument } from './print-document';

export interface PrintedPlanSection {
  title: string;
  entries: { label: string; text: string }[];
}

export interface PrintedPlan {
  title: string;
  subtitle: string;
  sections: PrintedPlanSection[];
  footer: string;
}

// The side margins are padding because iOS ignores page margins.
const PLAN_STYLES = `
  @page { size: A4; margin: ${PAGE_BOX.margin / 2}px 0; }
  body { padding: ${PAGE_BOX.margin / 2}px ${PAGE_BOX.margin}px 0; font-size: 16px; line-height: 22px; }
  h1 { font-size: 30px; line-height: 38px; letter-spacing: -0.5px; }
  header p { color: ${PRINT_COLORS['urgent-ink']}; font-weight: bold; }
  h2 { padding: 26px 0 6px; border-bottom: 2px solid ${PRINT_COLORS.primary}; font-size: 19px; page-break-after: avoid; }
  dl { display: flex; padding: 13px 0; border-bottom: 1px solid ${PRINT_COLORS.outline}; page-break-inside: avoid; }
  dt { flex: none; width: 240px; padding-right: 16px; color: ${PRINT_COLORS.body}; }
  dd { font-weight: bold; white-space: pre-wrap; }
  footer { padding-top: 20px; color: ${PRINT_COLORS.body}; font-size: 12px; }
`;

function renderSection({ title, entries }: PrintedPlanSection): TrustedHtml {
  const rows = entries.map(
    ({ label, text }) =>
      html`<dl>
        <dt>${label}</dt>
        <dd>${text}</dd>
      </dl>`
  );
  return html`<h2>${title}</h2>
    ${rows}`;
}

/** An empty entry prints as a line to fill in by hand. Long entries continue onto further pages. */
export function renderHouseholdPlan({ title, subtitle, sections, footer }: PrintedPlan): TrustedHtml {
  const body = html`<header>
      <h1>${title}</h1>
      <p>${subtitle}</p>
    </header>
    ${sections.map(renderSection)}
    <footer>${footer}</footer>`;
  return renderPrintDocument(title, PLAN_STYLES, body);
}
