import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Box } from '../ui/box';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** A small icon and a secondary fact, such as a time or a location. */
export function MetaLine({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <Box className="max-w-full flex-row items-center gap-1.5">
      <Icon as={icon} size={16} />
      <Text variant="secondary" className="shrink">
        {text}
      </Text>
    </Box>
  );
}
