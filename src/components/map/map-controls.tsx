import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Bounds, createBounds, type Size } from '@domain/map/bounds';
import { MAX_SCALE, MIN_SCALE, ZOOM_STEP, zoomCamera } from '@domain/map/camera';

import { Box } from '../ui/box';
import { IconButton } from '../ui/icon-button';
import type { MapScene } from './map-scene';

const GROUP_CLASSES = 'absolute right-3 rounded-full border border-divider bg-card';
const BUTTON_SIZE = 48;
/** The margin around a group, including its border. */
const GROUP_MARGIN = 18;

export interface MapAction {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

/** The areas that `MapControls` covers, in screen points. */
export function getControlBounds(viewport: Size, actionCount: number): Bounds[] {
  const { minY, maxX, maxY } = createBounds(viewport);
  const measureGroup = (buttonCount: number): number => buttonCount * BUTTON_SIZE + GROUP_MARGIN;
  return [
    { minX: maxX - measureGroup(actionCount), minY, maxX, maxY: minY + measureGroup(1) },
    { minX: maxX - measureGroup(1), minY: maxY - measureGroup(2) - 12, maxX, maxY },
  ];
}

export function MapControls({ scene, actions }: { scene: MapScene; actions: MapAction[] }): ReactElement {
  const { t } = useTranslation();
  const { camera, onCameraChange } = scene;
  return (
    <>
      <Box className={`${GROUP_CLASSES} top-3 flex-row`}>
        {actions.map((action, index) => (
          <IconButton key={index} {...action} />
        ))}
      </Box>
      {/* Raised above the links that Google draws along its bottom edge. */}
      <Box className={`${GROUP_CLASSES} bottom-6`}>
        <IconButton
          icon={Plus}
          label={t('map.controls.zoomIn')}
          isDisabled={camera.scale >= MAX_SCALE}
          onPress={() => onCameraChange(zoomCamera(camera, ZOOM_STEP))}
        />
        <Box className="mx-3 h-px bg-divider" />
        <IconButton
          icon={Minus}
          label={t('map.controls.zoomOut')}
          isDisabled={camera.scale <= MIN_SCALE}
          onPress={() => onCameraChange(zoomCamera(camera, 1 / ZOOM_STEP))}
        />
      </Box>
    </>
  );
}
