import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../ui/button';
import { Heading } from '../ui/text';

interface SectionProps {
  title: string;
  action?: ButtonProps;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Heading className="shrink">{title}</Heading>
        {action ? <Button variant="ghost" className="-mx-2 -my-2.5 px-2" {...action} /> : null}
      </View>
      {children}
    </View>
  );
}
