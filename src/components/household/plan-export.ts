import { i18n } from '@/lib/i18n';
import { readServerClock } from '@/services/server-clock';
import { shareText } from '@/stores/device-actions';
import { useHouseholdPlanStore } from '@/stores/household-plan';
import { printHouseholdPlan } from '@/stores/print-actions';
import { formatDate } from '@domain/common/date-format';
import { PLAN_SECTIONS } from '@domain/household/plan';
import type { PrintedPlanSection } from '@domain/print/household-plan';

function listLabelledSections(): PrintedPlanSection[] {
  const { plan } = useHouseholdPlanStore.getState();
  return PLAN_SECTIONS.map(({ id, fields }) => ({
    title: i18n.t(`household.sections.${id}`),
    entries: fields.map((field) => ({
      label: i18n.t(`household.fields.${field}.label`),
      text: plan[field]?.trim() ?? '',
    })),
  }));
}

export function printPlan(timeZone: string): Promise<void> {
  return printHouseholdPlan({
    title: i18n.t('household.title'),
    subtitle: i18n.t('household.printSubtitle'),
    sections: listLabelledSections(),
    footer: i18n.t('household.printFooter', { date: formatDate(readServerClock().nowMs, timeZone) }),
  });
}

/** Shares the completed fields as plain text. */
export function sharePlan(): void {
  const paragraphs = listLabelledSections().flatMap(({ title, entries }) => {
    const lines = entries.filter(({ text }) => text !== '').map(({ label, text }) => `${label}: ${text}`);
    return lines.length > 0 ? [title, ...lines].join('\n') : [];
  });
  shareText([i18n.t('household.title'), ...paragraphs].join('\n\n'));
}
