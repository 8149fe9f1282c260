import { useCallback, useState, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { usePhotoPreview } from '../../hooks/usePhotoPreview';
import { isLogoColorKey } from '../../world/photo/colorKey';
import { mapPhoto } from '../../world/photo/mapPhoto';
import {
  DEFAULT_PHOTO_SETTINGS,
  DEFAULT_PLACEMENT,
  type ColorKeyEntry,
  type PhotoSettings,
  type Placement,
} from '../../world/photo/photoSettings';
import { clampPlacement, getNewWorldSize } from '../../world/photo/placement';
import type { RgbaImage } from '../../world/rgbaImage';
import { runTask } from '../../world/task';
import type { TileGrid } from '../../world/tileGrid';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { StackScreen } from '../common/StackScreen';
import { PhotoControls } from './PhotoControls';
import { PhotoIntroduction } from './PhotoIntroduction';
import { PhotoPreviewCard } from './PhotoPreviewCard';
import { PickButtons, PickIconButtons, PickProblemBanner } from './PickControls';

interface PhotoWorkspaceProps {
  title: string;
  introduction: { title: string; message: string };
  /** The world to lay the picture over. Without it, the picture becomes a new world. */
  world?: TileGrid;
  confirmLabel: string;
  failureTitle: string;
  onConfirm: (grid: TileGrid) => Promise<void> | void;
}

/** A whole screen that picks a picture, previews its map and passes that map to `onConfirm`. */
export function PhotoWorkspace({
  title,
  introduction,
  world,
  confirmLabel,
  failureTitle,
  onConfirm,
}: PhotoWorkspaceProps): ReactElement {
  const [picture, setPicture] = useState<RgbaImage>();
  const [settings, setSettings] = useState(DEFAULT_PHOTO_SETTINGS);
  const preview = usePhotoPreview(picture, settings, world);
  const { isBusy, errorMessage, runAction } = useAsyncAction();

  const changeSettings = useCallback((changes: Partial<PhotoSettings>) => {
    setSettings((current) => ({ ...current, ...changes }));
  }, []);
  const handlePick = useCallback(
    (nextPicture: RgbaImage, colorKey: ColorKeyEntry[]) => {
      setPicture(nextPicture);
      // The nearest tile to a white background is snow, but a logo should stand in the sea.
      const modeChange = isLogoColorKey(colorKey) && { mode: 'color-key' as const };
      changeSettings({ colorKey, placement: DEFAULT_PLACEMENT, ...modeChange });
    },
    [changeSettings],
  );
  const picker = usePhotoPicker(handlePick);
  const problemBanner = picker.problem && <PickProblemBanner problem={picker.problem} />;

  if (!picture) {
    const pickFooter = (
      <>
        {problemBanner}
        <PickButtons picker={picker} />
      </>
    );
    return (
      <StackScreen title={title} footer={pickFooter}>
        <PhotoIntroduction {...introduction} />
      </StackScreen>
    );
  }

  const mapSize = world ?? getNewWorldSize(picture, settings);
  const isPreviewCurrent = preview?.settings === settings;
  const movePicture = (getPlacement: (current: Placement) => Placement): void =>
    setSettings((current) => {
      const placement = clampPlacement(picture, mapSize, getPlacement(current.placement));
      return shallow(placement, current.placement) ? current : { ...current, placement };
    });
  const confirmMap = async (): Promise<void> => {
    await onConfirm(
      isPreviewCurrent ? preview.grid : await runTask(mapPhoto(picture, settings, world)),
    );
  };
  const footer = (
    <>
      {errorMessage === undefined ? (
        problemBanner
      ) : (
        <Banner tone="danger" title={failureTitle} text={errorMessage} />
      )}
      <Button label={confirmLabel} isBusy={isBusy} onPress={() => runAction(confirmMap)} />
    </>
  );

  return (
    <StackScreen
      title={title}
      headerAccessory={<PickIconButtons picker={picker} />}
      footer={footer}
    >
      <PhotoPreviewCard
        picture={picture}
        placement={settings.placement}
        mapSize={mapSize}
        world={world}
        preview={preview}
        isUpdating={!isPreviewCurrent}
        onMove={movePicture}
      />
      <PhotoControls
        settings={settings}
        isNewWorld={!world}
        onChange={(changes) => {
          picker.clearProblem();
          changeSettings(changes);
        }}
      />
    </StackScreen>
  );
}
