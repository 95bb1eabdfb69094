import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { showErrorToast } from '../../components/overlays/toast';
import { useLinks } from '../../components/useLinks';
import type { PhotoSource } from '../../services/deviceServices';
import { useServices } from '../../services/servicesContext';
import { useWorkspace } from '../../sync/workspaceHooks';

const DENIAL_TEXTS: Record<PhotoSource, { title: string; message: string }> = {
  camera: {
    title: 'Camera access is off',
    message: 'Allow it in Settings, choose from your library, or carry on without a photo.',
  },
  library: {
    title: 'Photo access is off',
    message: 'Allow it in Settings, or carry on without a photo.',
  },
};

export interface PhotoPickerFlow {
  openPicker: () => void;
  /** True from the choice of a source until `onPick` has finished. */
  isPicking: boolean;
  /** The source sheet and the denied-permission notice. Render it under the control. */
  pickerElement: ReactNode;
}

/** Takes or chooses a photo, stores it on this phone and passes its id to `onPick`. */
export function usePhotoPicker(onPick: (photoId: string) => unknown): PhotoPickerFlow {
  const { photoPicker, logError } = useServices();
  const { photoStore } = useWorkspace();
  const { openAppSettings } = useLinks();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setDeniedSource(null);
    setIsPicking(true);
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result.kind === 'denied') setDeniedSource(source);
      if (result.kind === 'picked') {
        await onPick(await photoStore.getState().addPhoto(result.jpegBytes));
      }
    } catch (error) {
      logError(error);
      showErrorToast('Couldn’t add that photo. Check this phone has free space and try again.');
    }
    setIsPicking(false);
  }

  const sourceActions = [
    {
      label: 'Take a photo',
      description: 'Throwline uses the camera so that your team can see what you see.',
      glyph: Camera,
      onPress: () => pickPhoto('camera'),
    },
    {
      label: 'Choose from library',
      description: 'Only the photo you choose is shared.',
      glyph: Images,
      onPress: () => pickPhoto('library'),
    },
  ];
  const pickerElement = (
    <>
      {deniedSource && (
        <Notice
          {...DENIAL_TEXTS[deniedSource]}
          tone="warning"
          glyph={CameraOff}
          action={{ label: 'Open Settings', onPress: openAppSettings }}
        />
      )}
      {isSheetOpen && (
        <ActionSheet
          title="Add a photo"
          actions={sourceActions}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
  return { openPicker: () => setIsSheetOpen(true), isPicking, pickerElement };
}
