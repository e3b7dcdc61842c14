import Baby from 'lucide-react-native/icons/baby';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TONE_CLASSES } from '@/lib/theme/tones';
import type { Tone } from '@domain/common/palette';

import { PhoneLinkedText } from '../common/phone-linked-text';
import { Section } from '../common/section';
import { useIsCompactLayout } from '../ui/compact-layout';
import { RowGroup } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

interface NumberedStepsProps {
  steps: readonly { title: string; text: string }[];
  tone: Tone;
}

function NumberedSteps({ steps, tone }: NumberedStepsProps): ReactElement {
  const { tint, ink } = TONE_CLASSES[tone];
  const isCompact = useIsCompactLayout();
  return (
    <RowGroup>
      {steps.map(({ title, text }, index) => (
        <View key={title} className={`gap-x-3 gap-y-1 p-4 ${isCompact ? 'flex-col' : 'flex-row'}`}>
          <View
            className={`min-h-[2rem] min-w-[2rem] items-center justify-center self-start rounded-full px-2 ${tint}`}
          >
            <Text variant="label" className={ink}>
              {index + 1}
            </Text>
          </View>
          <View className="shrink gap-1 pt-1">
            <PhoneLinkedText variant="cardTitle">{title}</PhoneLinkedText>
            <Text variant="large">{text}</Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

/** docs/guidance.md gives the sources. The emergency sheet prints a shorter form of the same steps. */
export function CprGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('emergency.cpr.title')}>
        <NumberedSteps tone="urgent" steps={t('emergency.cpr.steps', { returnObjects: true })} />
        <Notice tone="info" icon={Baby} title={t('emergency.child.title')} message={t('emergency.child.cpr')} />
      </Section>
      <Section title={t('emergency.defibrillator.title')}>
        <NumberedSteps tone="good" steps={t('emergency.defibrillator.steps', { returnObjects: true })} />
        <Notice tone="info" icon={Baby} title={t('emergency.child.padsTitle')} message={t('emergency.child.pads')} />
      </Section>
    </>
  );
}
