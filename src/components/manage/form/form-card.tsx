import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';

interface FormCardProps {
  title?: string;
  description?: string;
  children: ReactNode;
}

/** A group of related fields. */
export function FormCard({ title, description, children }: FormCardProps): ReactElement {
  return (
    <Card className="gap-4 rounded-xl">
      {title ? (
        <View className="gap-0.5">
          <Heading variant="cardTitle">{title}</Heading>
          {description ? <Text variant="secondary">{description}</Text> : null}
        </View>
      ) : null}
      {children}
    </Card>
  );
}
