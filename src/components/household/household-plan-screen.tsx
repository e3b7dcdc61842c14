import Lock from 'lucide-react-native/icons/lock';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTimeZone } from '@/hooks/use-content';
import { loadHouseholdPlan, useHouseholdPlanStore } from '@/stores/household-plan';
import { isPlanEmpty, PLAN_SECTIONS } from '@domain/household/plan';

import { Screen } from '../common/screen';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { printPlan, sharePlan } from './plan-export';
import { PlanSection } from './plan-section';

export function HouseholdPlanScreen(): ReactElement {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const isEmpty = useHouseholdPlanStore((state) => isPlanEmpty(state.plan));
  useLayoutEffect(loadHouseholdPlan, []);

  return (
    <Screen title={t('household.title')} backHref="/prepare">
      <Notice icon={Lock} title={t('household.intro.title')} message={t('household.intro.message')} />
      <View className="gap-3">
        {PLAN_SECTIONS.map((section) => (
          <PlanSection key={section.id} {...section} />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button icon={Printer} label={t('household.print')} onPress={() => printPlan(timeZone)} className="grow" />
        <Button
          icon={Share2}
          variant="secondary"
          label={t('household.share')}
          isDisabled={isEmpty}
          onPress={sharePlan}
          className="grow"
        />
      </View>
    </Screen>
  );
}
