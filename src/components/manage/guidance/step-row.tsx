import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { FieldError } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { inputStyle } from '@/components/ui/text-field';
import { useIsWideScreen } from '@/hooks/use-is-wide-screen';
import type { TopicValues } from '@domain/guidance/form-values';
import { GUIDANCE_LIMITS } from '@domain/guidance/input';
import { serializeGuidanceStep, type StepSection } from '@domain/guidance/steps';

/** A topic has many steps, so a character count appears only for a step that is near the limit. */
const COUNTER_MIN_LENGTH = GUIDANCE_LIMITS.step * 0.8;

interface StepRowProps {
  /** The step's index in the form's `steps`. */
  index: number;
  section: StepSection;
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onMove: (targetIndex: number) => void;
  onOpenOptions: () => void;
}

export function StepRow({ index, section, name, isFirst, isLast, onMove, onOpenOptions }: StepRowProps): ReactElement {
  const { t } = useTranslation();
  const isWideScreen = useIsWideScreen();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<TopicValues, `steps.${number}.text`>({ name: `steps.${index}.text` });
  const error = fieldState.error?.message;
  const { length } = serializeGuidanceStep({ section, text: value });

  return (
    <View className={`border-t border-divider pl-4 pr-1 ${isWideScreen ? 'flex-row items-start py-2' : 'pt-3'}`}>
      <View className={`gap-1.5 pr-3 ${isWideScreen ? 'flex-1' : ''}`}>
        <TextInput
          ref={ref}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          aria-label={name}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          className={inputStyle({ isInvalid: Boolean(error), class: 'web:leading-normal web:[field-sizing:content]' })}
        />
        {error ? <FieldError message={error} /> : null}
        {length >= COUNTER_MIN_LENGTH ? (
          <Text variant="secondary" className="text-right">
            {t('common.characterCount', { length, limit: GUIDANCE_LIMITS.step })}
          </Text>
        ) : null}
      </View>
      <View className="flex-row justify-end">
        <IconButton
          icon={ArrowUp}
          color="meta"
          label={t('manageContent.order.up', { name })}
          isDisabled={isFirst}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          color="meta"
          label={t('manageContent.order.down', { name })}
          isDisabled={isLast}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon={Ellipsis}
          color="meta"
          label={t('manageContent.guidance.stepOptions', { name })}
          onPress={onOpenOptions}
        />
      </View>
    </View>
  );
}
