import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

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

const ActionButtons = memo(function ActionButtons({ actions }: { actions: MapAction[] }): ReactElement {
  return (
    <Box className={`${GROUP_CLASSES} top-3 flex-row`}>
      {actions.map((action, index) => (
        <IconButton key={index} {...action} />
      ))}
    </Box>
  );
});

interface ZoomButtonsProps {
  canZoomIn: boolean;
  canZoomOut: boolean;
  onZoom: (factor: number) => void;
}

/** Raised above the links that Google draws along its bottom edge. */
const ZoomButtons = memo(function ZoomButtons({ canZoomIn, canZoomOut, onZoom }: ZoomButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Box className={`${GROUP_CLASSES} bottom-6`}>
      <IconButton
        icon={Plus}
        label={t('map.controls.zoomIn')}
        isDisabled={!canZoomIn}
        onPress={() => onZoom(ZOOM_STEP)}
      />
      <Box className="mx-3 h-px bg-divider" />
      <IconButton
        icon={Minus}
        label={t('map.controls.zoomOut')}
        isDisabled={!canZoomOut}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
    </Box>
  );
});

/** The buttons are memoised, because a new filter or camera seldom changes them. */
export function MapControls({ scene, actions }: { scene: MapScene; actions: MapAction[] }): ReactElement {
  const { camera, onCameraChange } = scene;
  const handleZoom = useLatestCallback((factor: number) => onCameraChange(zoomCamera(camera, factor)));
  return (
    <>
      <ActionButtons actions={actions} />
      <ZoomButtons canZoomIn={camera.scale < MAX_SCALE} canZoomOut={camera.scale > MIN_SCALE} onZoom={handleZoom} />
    </>
  );
}
