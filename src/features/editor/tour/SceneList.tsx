import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Scene } from '@/api/generated/types.gen';
import { Group } from '@/components/ui/Group';
import { requestConfirmation, showMenu } from '@/components/ui/overlays';
import { moveItem } from '../form/moveItem';
import { SceneRow } from './SceneRow';
import { removeScene } from './scenes';
import { SortableRow } from './SortableRow';
import { useSceneName } from './useSceneName';

interface SceneListProps {
  scenes: Scene[];
  selectedId: string | undefined;
  onChange: (scenes: Scene[]) => void;
  /** Returns the scenes at the moment of a menu action, since an upload may have added one. */
  getScenes: () => Scene[];
  onSelect: (sceneId: string) => void;
  /** The rows of the panoramas that are not scenes yet. */
  children: ReactNode;
}

export function SceneList({
  scenes,
  selectedId,
  onChange,
  getScenes,
  onSelect,
  children,
}: SceneListProps): ReactNode {
  const { t } = useTranslation();
  const getSceneName = useSceneName(scenes);

  function moveScene(index: number, rowOffset: number): void {
    onChange(moveItem(getScenes(), index, Math.max(0, index + rowOffset)));
  }

  async function confirmRemoval(sceneId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('editor.tour.removeSceneTitle'),
      message: t('editor.tour.removeSceneMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onChange(removeScene(getScenes(), sceneId));
  }

  function showSceneMenu({ id }: Scene, index: number): void {
    showMenu({
      title: getSceneName(id),
      actions: [
        index > 0 && {
          label: t('editor.tour.moveUp'),
          icon: ArrowUp,
          onPress: () => moveScene(index, -1),
        },
        index < scenes.length - 1 && {
          label: t('editor.tour.moveDown'),
          icon: ArrowDown,
          onPress: () => moveScene(index, 1),
        },
        {
          label: t('editor.tour.removeScene'),
          icon: Trash,
          isDestructive: true,
          onPress: () => confirmRemoval(id),
        },
      ].filter(action => action !== false),
    });
  }

  return (
    <Group>
      {scenes.map((scene, index) => (
        <SortableRow
          key={scene.id}
          handleLabel={t('editor.actions.menu', { title: getSceneName(scene.id) })}
          onHandlePress={() => showSceneMenu(scene, index)}
          onMove={rowOffset => moveScene(index, rowOffset)}
        >
          <SceneRow
            scene={scene}
            name={getSceneName(scene.id)}
            isSelected={scene.id === selectedId}
            needsHotspot={scenes.length > 1}
            onPress={() => onSelect(scene.id)}
          />
        </SortableRow>
      ))}
      {children}
    </Group>
  );
}
