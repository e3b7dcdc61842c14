import { PAGE_BOX, PRINT_COLORS } from './print-document';

/** In CSS pixels. The styles below and the selection in sheet-layout.ts must agree on them. */
export const SHEET_METRICS = {
  fontSize: 13,
  lineHeight: 17,
  columnWidth: 336,
  phoneWidth: 124,
  stepCountWidth: 96,
  bulletIndent: 16,
  headingHeight: 36,
  entryGap: 6,
  topicSpacing: 16,
  directoryHeight: 690,
  maxDefibrillatorHeight: 240,
  guidanceHeight: 890,
};

const { fontSize, lineHeight, columnWidth, headingHeight, entryGap, bulletIndent, topicSpacing } = SHEET_METRICS;

// Each side has a fixed size and clips, so the page count holds even if an estimate of text size is too low.
export const SHEET_STYLES = `
  @page { size: A4; margin: 0; }
  body { font-size: ${fontSize}px; line-height: ${lineHeight}px; }
  .side { display: flex; flex-direction: column; width: ${PAGE_BOX.width}px; height: ${PAGE_BOX.height}px;
    padding: ${PAGE_BOX.margin}px ${PAGE_BOX.margin}px 0; overflow: hidden; page-break-inside: avoid; }
  .side + .side { page-break-before: always; }
  .side > * { flex: none; }
  .single-line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }

  header { display: flex; align-items: center; height: 60px; }
  .heading { flex: 1; min-width: 0; padding-right: 16px; font-size: 16px; line-height: 22px; }
  h1 { font-size: 30px; line-height: 36px; letter-spacing: -0.5px; }
  .call { padding: 4px 20px; border: 3px solid; border-radius: 10px; color: ${PRINT_COLORS['urgent-ink']};
    font-weight: bold; text-align: center; }
  .call b { display: block; font-size: 26px; line-height: 29px; }

  .columns { display: flex; justify-content: space-between; }
  .column { width: ${columnWidth}px; overflow: hidden; }
  .directory .column { height: ${SHEET_METRICS.directoryHeight}px; }
  .guidance .column { height: ${SHEET_METRICS.guidanceHeight}px; }
  .column h2 { display: flex; justify-content: space-between; border-bottom: 2px solid ${PRINT_COLORS.primary}; }
  .directory .column h2 { align-items: baseline; height: ${headingHeight}px; padding-top: 14px; font-size: 16px; }
  small { color: ${PRINT_COLORS.body}; font-size: 11px; font-weight: normal; text-align: right; }
  .number, .place { padding: ${entryGap / 2}px 0 ${entryGap / 2 - 1}px; border-bottom: 1px solid ${PRINT_COLORS.divider}; }
  .number { display: flex; justify-content: space-between; }
  .number b { flex: none; width: ${SHEET_METRICS.phoneWidth}px; text-align: right; }

  .topic { padding-top: ${topicSpacing - 6}px; }
  .topic h2 { margin-bottom: 3px; padding-bottom: 1px; font-size: ${fontSize}px; }
  .topic small { flex: none; width: ${SHEET_METRICS.stepCountWidth}px; }
  .topic li { position: relative; padding-left: ${bulletIndent}px; list-style: none; }
  .topic li::before { content: '•'; position: absolute; left: 0; width: 11px; text-align: center; }
  .topic .warning { color: ${PRINT_COLORS['urgent-deep']}; }
  .topic .warning::before { content: '!'; top: 2px; border-radius: 3px; background: ${PRINT_COLORS.urgent};
    color: ${PRINT_COLORS['on-fill']}; font-size: 11px; font-weight: bold; line-height: 13px; }

  .cpr { margin-top: 10px; padding: 10px 14px; border: 2px solid ${PRINT_COLORS['urgent-ink']}; border-radius: 10px; }
  .cpr h2 { color: ${PRINT_COLORS['urgent-ink']}; font-size: 16px; line-height: 22px; }
  .cpr li { margin: 3px 0 0 18px; }
  footer { margin-top: auto; color: ${PRINT_COLORS.body}; font-size: 11px; line-height: 15px; }
`;
