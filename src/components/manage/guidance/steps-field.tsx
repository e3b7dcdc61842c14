import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/form-field';
import { Heading, Text } from '@/components/ui/text';
import { TONE_CLASSES } from '@/lib/theme/tones';
import { requestChoice } from '@/stores/manage/dialog';
import { showToast } from '@/stores/toast';
import { findSectionEndIndex, type TopicValues } from '@domain/guidance/form-values';
import { GUIDANCE_LIMITS } from '@domain/guidance/input';
import { STEP_SECTIONS, type StepSection } from '@domain/guidance/steps';

import { StepRow } from './step-row';

/** The topic's steps, in one card for each section, as residents see them. */
export function StepsField(): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<TopicValues>();
  const { fields, insert, move, remove } = useFieldArray<TopicValues, 'steps'>({ name: 'steps' });
  const stepErrors = useFormState<TopicValues>({ name: 'steps' }).errors.steps;
  const listError = stepErrors?.root?.message ?? stepErrors?.message;
  const limit = GUIDANCE_LIMITS.stepCount;
  const getSectionName = (section: StepSection): string => t(`manageContent.guidance.sections.${section}.name`);

  function addStep(section: StepSection): void {
    if (fields.length >= limit) return showToast(t('manageContent.guidance.stepLimit', { limit }), 'urgent');
    const index = findSectionEndIndex(fields, section);
    insert(index, { section, text: '' }, { focusName: `steps.${index}.text` });
  }

  function changeSection(index: number, section: StepSection): void {
    const otherSteps = fields.filter((_step, otherIndex) => otherIndex !== index);
    setValue(`steps.${index}.section`, section, { shouldDirty: true });
    move(index, findSectionEndIndex(otherSteps, section));
  }

  async function openOptions(index: number, name: string): Promise<void> {
    const step = getValues(`steps.${index}`);
    const sectionChoices = STEP_SECTIONS.filter((section) => section !== step.section).map((section) => ({
      value: section,
      label: t('manageContent.guidance.moveTo', { section: getSectionName(section) }),
      variant: 'secondary' as const,
    }));
    const choice = await requestChoice<StepSection | 'remove'>({
      title: name,
      message: step.text || t('manageContent.guidance.emptyStep'),
      choices: [
        ...sectionChoices,
        { value: 'remove', label: t('manageContent.guidance.removeStep'), variant: 'danger' },
      ],
    });
    if (choice === 'remove') remove(index);
    else if (choice) changeSection(index, choice);
  }

  function renderSection(section: StepSection): ReactElement {
    const sectionName = getSectionName(section);
    const steps = fields.map((step, index) => ({ ...step, index })).filter((step) => step.section === section);
    const { tint, ink } = TONE_CLASSES[section === 'danger' ? 'urgent' : 'neutral'];
    return (
      <Card key={section} className="rounded-xl p-0">
        <View className={`px-4 py-3 ${tint}`}>
          <Heading level={3} variant="cardTitle" className={ink}>
            {sectionName}
          </Heading>
          <Text variant="secondary" className="text-body">
            {t(`manageContent.guidance.sections.${section}.hint`)}
          </Text>
        </View>
        {steps.map(({ id, index }, sectionIndex) => {
          const name = t('manageContent.guidance.step', { section: sectionName, number: sectionIndex + 1 });
          return (
            <StepRow
              key={id}
              index={index}
              section={section}
              name={name}
              isFirst={sectionIndex === 0}
              isLast={sectionIndex === steps.length - 1}
              onMove={(targetIndex) => move(index, targetIndex)}
              onOpenOptions={() => openOptions(index, name)}
            />
          );
        })}
        <View className="items-start border-t border-divider p-1">
          <Button
            variant="ghost"
            icon={Plus}
            label={t('manageContent.guidance.addStep')}
            accessibilityLabel={t('manageContent.guidance.addStepTo', { section: sectionName })}
            onPress={() => addStep(section)}
            className="px-3"
          />
        </View>
      </Card>
    );
  }

  return (
    <View className="gap-3 pt-2">
      <View className="gap-1">
        <Heading>{t('manageContent.guidance.steps')}</Heading>
        <Text variant="secondary">{t('manageContent.guidance.stepsHint', { stepCount: fields.length, limit })}</Text>
        {listError ? <FieldError message={listError} /> : null}
      </View>
      {STEP_SECTIONS.map(renderSection)}
    </View>
  );
}
