import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../ui/icon';
import { Heading, Text } from '../ui/text';
import { CallButtons } from './call-buttons';

/** Life-safety warnings. They have no checkbox, because they never stop applying. */
export function WarningCard({ warnings }: { warnings: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="overflow-hidden rounded-xl border-2 border-urgent bg-urgent-tint">
      <View className="flex-row items-center gap-2 bg-urgent px-4 py-2.5">
        <Icon as={TriangleAlert} color="on-fill" size={22} />
        <Heading level={3} variant="cardTitle" className="flex-1 text-on-fill">
          {t('labels.stepSection.danger')}
        </Heading>
      </View>
      {warnings.map((warning, index) => (
        <View key={index} className={`gap-2 border-urgent-ink/20 px-4 py-3 ${index > 0 ? 'border-t' : ''}`}>
          <Text variant="cardTitle">{warning}</Text>
          <CallButtons text={warning} variant="danger" />
        </View>
      ))}
    </View>
  );
}
