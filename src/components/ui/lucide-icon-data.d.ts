// The package has types only for its index, which would bundle every icon in development.
declare module '@lucide/icons/icons/*' {
  import type { LucideIconData } from '@lucide/icons';

  const iconData: LucideIconData;
  export default iconData;
}
