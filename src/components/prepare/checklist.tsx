import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toggleStep, useCheckedKeys } from '@/stores/checklists';
import type { GuidanceTopic } from '@domain/guidance/schema';
import { groupGuidanceSteps, type GuidanceStep, serializeGuidanceStep, type StepSection } from '@domain/guidance/steps';

import { Checkable } from '../ui/checkable';
import { ChipGroup } from '../ui/chip-group';
import { useIsCompactLayout } from '../ui/compact-layout';
import { Icon } from '../ui/icon';
import { RowGroup } from '../ui/list-row';
import { Heading, Text } from '../ui/text';
import { CallButtons } from './call-buttons';

function StepRow({ topic, step }: { topic: GuidanceTopic; step: GuidanceStep }): ReactElement {
  const stepKey = serializeGuidanceStep(step);
  const isChecked = useCheckedKeys(topic).includes(stepKey);
  const isCompact = useIsCompactLayout();
  return (
    <>
      <Checkable
        role="checkbox"
        isChecked={isChecked}
        onPress={() => toggleStep(topic, stepKey)}
        className={`flex-row py-3.5 active:opacity-70 web:hover:bg-hover ${isCompact ? 'gap-2 pl-3 pr-1' : 'gap-3 px-4'}`}
      >
        <View
          className={`h-7 w-7 items-center justify-center rounded-lg border-2 ${
            isChecked ? 'border-good-ink bg-good-ink' : 'border-outline bg-card'
          }`}
        >
          {isChecked ? <Icon as={Check} color="card" size={18} strokeWidth={3.5} /> : null}
        </View>
        <Text variant="large" className={`flex-1 ${isChecked ? 'text-body' : 'text-title'}`}>
          {step.text}
        </Text>
      </Checkable>
      <CallButtons text={step.text} variant="tinted" className={`pb-3.5 pr-4 ${isCompact ? 'pl-3' : 'pl-14'}`} />
    </>
  );
}

interface ChecklistSectionProps {
  topic: GuidanceTopic;
  section: Exclude<StepSection, 'danger'>;
  texts: string[];
}

function ChecklistSection({ topic, section, texts }: ChecklistSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Heading level={3} className="shrink">
          {t(`labels.stepSection.${section}`)}
        </Heading>
        <Text className="shrink text-meta">{t(`prepare.sectionHints.${section}`)}</Text>
      </View>
      <RowGroup>
        {texts.map((text, index) => (
          <StepRow key={index} topic={topic} step={{ section, text }} />
        ))}
      </RowGroup>
    </View>
  );
}

/** A topic's steps by stage, with a filter that brings one stage to the top. Steps for any time always show. */
export function Checklist({ topic }: { topic: GuidanceTopic }): ReactElement {
  const { t } = useTranslation();
  const [selectedStage, setSelectedStage] = useState<StepSection | 'all'>('all');
  const groups = groupGuidanceSteps(topic.steps);
  const stages = groups
    .map(({ section }) => section)
    .filter((section) => section !== 'danger' && section !== 'general');
  // A sync can remove the selected stage.
  const activeStage = stages.find((stage) => stage === selectedStage) ?? 'all';

  return (
    <>
      {stages.length > 1 ? (
        <ChipGroup<StepSection | 'all'>
          layout="wrap"
          label={t('prepare.stageFilter')}
          options={[
            { value: 'all', label: t('prepare.allSteps') },
            ...stages.map((stage) => ({ value: stage, label: t(`labels.stepSection.${stage}`) })),
          ]}
          value={activeStage}
          onChange={setSelectedStage}
        />
      ) : null}
      {groups.map(({ section, texts }) =>
        section !== 'danger' && (activeStage === 'all' || section === activeStage || section === 'general') ? (
          <ChecklistSection key={section} topic={topic} section={section} texts={texts} />
        ) : null
      )}
    </>
  );
}
