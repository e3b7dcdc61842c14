import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GUIDANCE_ICON_STYLES } from '@/components/prepare/guidance-icons';
import { Checkable } from '@/components/ui/checkable';
import { FormField } from '@/components/ui/form-field';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import type { TopicValues } from '@domain/guidance/form-values';
import { DEFAULT_ICON_BY_KIND } from '@domain/guidance/input';
import { GUIDANCE_ICONS, GUIDANCE_KINDS, type GuidanceKind } from '@domain/guidance/schema';

import { ChipsField } from '../form/chips-field';

/** The topic's kind and icon. The icon follows the kind until a different one is chosen. */
export function KindFields(): ReactElement {
  const { t } = useTranslation();
  const { value: kind, onChange: setKind } = useController<TopicValues, 'kind'>({ name: 'kind' }).field;
  const { value: icon, onChange: setIcon } = useController<TopicValues, 'icon'>({ name: 'icon' }).field;

  function changeKind(newKind: GuidanceKind): void {
    if (icon === DEFAULT_ICON_BY_KIND[kind]) setIcon(DEFAULT_ICON_BY_KIND[newKind]);
    setKind(newKind);
  }

  const iconLabel = t('manageContent.guidance.icon');
  const kindOptions = GUIDANCE_KINDS.map((value) => ({ value, label: t(`labels.guidanceKind.${value}`) }));
  return (
    <>
      <ChipsField label={t('manageContent.guidance.kind')} options={kindOptions} value={kind} onChange={changeKind} />
      <FormField label={iconLabel}>
        <View role="radiogroup" aria-label={iconLabel} className="flex-row flex-wrap gap-2">
          {GUIDANCE_ICONS.map((option) => (
            <Checkable
              key={option}
              role="radio"
              aria-label={t(`manageContent.guidance.icons.${option}`)}
              isChecked={option === icon}
              onPress={() => setIcon(option)}
              className={`relative rounded-2xl border-2 p-0.5 active:opacity-70 ${option === icon ? 'border-primary' : 'border-transparent'}`}
            >
              <IconTile {...GUIDANCE_ICON_STYLES[option]} />
              {option === icon ? (
                <View className="absolute -right-1.5 -top-1.5 rounded-full bg-primary p-1">
                  <Icon as={Check} color="on-primary" size={12} strokeWidth={3} />
                </View>
              ) : null}
            </Checkable>
          ))}
        </View>
      </FormField>
    </>
  );
}
