import Plus from 'lucide-react-native/icons/plus';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useRef, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Scene } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/Field';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { LoadingPlaceholder, Skeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { useScrollToField } from '../form/FormBody';
import { LanguageTabs } from '../form/LanguageTabs';
import { LocalizedInput } from '../form/LocalizedInput';
import { SceneList } from './SceneList';
import { MAX_SCENE_COUNT, createScene, replaceScene } from './scenes';
import { SceneViewer } from './SceneViewer';
import type { TourRecordForm } from './tourDefinition';
import { UploadRow } from './UploadRow';

interface ScenesFieldProps {
  recordForm: TourRecordForm;
  value: Scene[];
  onChange: (scenes: Scene[]) => void;
  error?: string;
  selectedId: string | null;
  onSelect: (sceneId: string) => void;
}

export function ScenesField({
  recordForm,
  value: scenes,
  onChange,
  error,
  selectedId,
  onSelect,
}: ScenesFieldProps): ReactNode {
  const { t } = useTranslation();
  const { form, language, images } = recordForm;
  const { errors } = useFormState({ control: form.control });
  const viewRef = useRef<View>(null);
  const scrollToField = useScrollToField();
  const getScenes = (): Scene[] => form.getValues('scenes');
  const remainingSceneCount = MAX_SCENE_COUNT - scenes.length - images.pendingCount;
  const selectedIndex = Math.max(
    0,
    scenes.findIndex(({ id }) => id === selectedId),
  );
  const scene = scenes[selectedIndex];

  function addScene(panoramaKey: string, id: string): void {
    onChange([...getScenes(), createScene(id, panoramaKey)]);
  }

  function addPanoramas(): void {
    images.addImages(remainingSceneCount, addScene);
  }

  function updateScene(newScene: Scene): void {
    onChange(replaceScene(getScenes(), newScene));
  }

  function showScene(sceneId: string): void {
    onSelect(sceneId);
    scrollToField(viewRef.current);
  }

  if (!scene && images.pendingCount === 0) {
    return (
      <View className="gap-2">
        <EmptyState
          isCompact
          icon={Rotate3d}
          title={t('editor.tour.emptyTitle')}
          message={t('editor.tour.emptyHint')}
        >
          <Button
            variant="secondary"
            icon={Plus}
            label={t('editor.tour.addPanorama')}
            onPress={addPanoramas}
          />
        </EmptyState>
        <FieldError message={error} />
      </View>
    );
  }

  return (
    <View ref={viewRef} collapsable={false} className="gap-4">
      {scene && (
        <>
          <LanguageTabs recordForm={recordForm} />
          <LocalizedInput
            label={t('editor.tour.sceneTitle')}
            language={language}
            value={scene.title}
            onChange={title => updateScene({ ...scene, title })}
            error={errors.scenes?.[selectedIndex]?.title?.[language]?.message}
          />
          <SceneViewer scene={scene} scenes={scenes} onChange={updateScene} onSelect={onSelect} />
          <FieldError message={errors.scenes?.[selectedIndex]?.panoramaKey?.message} />
        </>
      )}
      <View className="gap-1">
        <SectionHeader
          title={t('editor.tour.scenes')}
          trailing={
            remainingSceneCount > 0 && (
              <TextButton label={t('editor.tour.addPanorama')} onPress={addPanoramas} />
            )
          }
        />
        <SceneList
          scenes={scenes}
          selectedId={scene?.id}
          onChange={onChange}
          getScenes={getScenes}
          onSelect={showScene}
        >
          {images.uploads.map(upload => (
            <UploadRow
              key={upload.id}
              upload={upload}
              onRetry={() => images.uploadImage(upload, addScene)}
              onRemove={() => images.cancelUpload(upload.id)}
            />
          ))}
          {images.encodingCount > 0 && (
            <LoadingPlaceholder>
              <Skeleton className="h-16" />
            </LoadingPlaceholder>
          )}
        </SceneList>
      </View>
    </View>
  );
}
