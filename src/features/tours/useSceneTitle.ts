import { useTranslation } from 'react-i18next';
import type { Scene } from '@/api/generated/types.gen';
import { useLocalize } from '@/i18n/localize';

/** Returns a function that names one of `scenes`, by its number if its title is blank. */
export function useSceneTitle(scenes: Scene[]): (scene: Scene) => string {
  const { t } = useTranslation();
  const localize = useLocalize();
  return scene =>
    localize(scene.title).text || t('tours.untitledScene', { position: scenes.indexOf(scene) + 1 });
}
