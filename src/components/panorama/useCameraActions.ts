import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import type { PanoramaCamera } from './camera';

/** Less than a portrait phone's horizontal field of view, so no hotspot falls between two steps. */
const STEP_DEGREES = 30;
const STEP_SCALE = 1.5;

export interface CameraAction {
  label: string;
  icon: LucideIcon;
  run: () => void;
}

/** The alternatives to dragging and pinching. */
export function useCameraActions(camera: PanoramaCamera): CameraAction[] {
  const { t } = useTranslation();
  const rotate = useReducedMotion() ? camera.rotate : camera.animateRotation;
  return [
    {
      label: t('tours.turnLeft'),
      icon: ChevronLeft,
      run: () => rotate({ yaw: -STEP_DEGREES, pitch: 0 }),
    },
    {
      label: t('tours.turnRight'),
      icon: ChevronRight,
      run: () => rotate({ yaw: STEP_DEGREES, pitch: 0 }),
    },
    {
      label: t('tours.lookUp'),
      icon: ChevronUp,
      run: () => rotate({ yaw: 0, pitch: STEP_DEGREES }),
    },
    {
      label: t('tours.lookDown'),
      icon: ChevronDown,
      run: () => rotate({ yaw: 0, pitch: -STEP_DEGREES }),
    },
    { label: t('tours.zoomOut'), icon: ZoomOut, run: () => camera.zoom(1 / STEP_SCALE) },
    { label: t('tours.zoomIn'), icon: ZoomIn, run: () => camera.zoom(STEP_SCALE) },
  ];
}
