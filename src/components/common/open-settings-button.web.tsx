import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { NumberedList } from '../ui/numbered-list';
import { Text } from '../ui/text';
import type { OpenSettingsButtonProps } from './open-settings-button';

/** A page cannot open the browser's settings, so the button reveals the steps instead. */
export function OpenSettingsButton({ permission, variant, size }: OpenSettingsButtonProps): ReactElement {
  const { t } = useTranslation();
  const [areStepsVisible, setAreStepsVisible] = useState(false);
  const steps = [t('bell.settings.openMenu'), t(`bell.settings.allow.${permission}`), t('bell.settings.return')];

  return (
    <View className="max-w-full">
      <Button
        icon={Settings}
        label={t('bell.settings.open')}
        variant={variant}
        size={size}
        onPress={() => setAreStepsVisible(true)}
      />
      <View aria-live="polite">
        {areStepsVisible ? (
          <Card className="mt-3 gap-3">
            <Text variant="label">{t('bell.settings.stepsTitle')}</Text>
            <NumberedList items={steps} />
            <Text variant="secondary">{t('bell.settings.installed')}</Text>
          </Card>
        ) : null}
      </View>
    </View>
  );
}
