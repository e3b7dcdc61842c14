import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Heading, Text } from '@/components/ui/text';
import type { CommunityOverview } from '@domain/communities/manager-schema';
import { getSetupSteps } from '@domain/communities/setup-steps';

import { buildManagePath, SECTIONS } from '../shell/sections';

export function SetupChecklist({ overview }: { overview: CommunityOverview }): ReactElement | null {
  const { t } = useTranslation();
  const steps = getSetupSteps(overview);
  const doneCount = steps.filter((step) => step.isDone).length;
  if (steps.length === 0) return null;
  if (doneCount === steps.length) return <Notice tone="good" icon={CircleCheck} message={t('manage.setup.complete')} />;

  return (
    <RowGroup>
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Heading level={3} variant="cardTitle" className="shrink">
            {t('manage.setup.title')}
          </Heading>
          <Text variant="secondary">{t('manage.setup.progress', { doneCount, stepCount: steps.length })}</Text>
        </View>
        <View aria-hidden className="flex-row gap-1">
          {steps.map(({ section }, index) => (
            <View
              key={section}
              className={`h-1.5 flex-1 rounded-full ${index < doneCount ? 'bg-good-ink' : 'bg-divider'}`}
            />
          ))}
        </View>
      </View>
      {steps.map(({ section, isDone }) => (
        <ListRow
          key={section}
          icon={isDone ? Check : SECTIONS[section].icon}
          tone={isDone ? 'good' : 'neutral'}
          label={t(`manage.setup.steps.${section}.label`)}
          description={isDone ? t('manage.setup.done') : t(`manage.setup.steps.${section}.hint`)}
          onPress={() => router.push(buildManagePath(overview.community.id, section))}
        />
      ))}
    </RowGroup>
  );
}
