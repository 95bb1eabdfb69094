import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import type { FieldProps } from '../../components/form/fieldProps';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../core/theme/metrics';
import { PhotoImage } from './PhotoImage';
import type { PhotoPickerFlow } from './usePhotoPicker';

// As tall as the two buttons beside it.
const PREVIEW_SIZE = 2 * TOUCH_TARGET.standard + SPACE.sm;

interface PhotoPickerFieldProps<Input extends FieldValues, Output> extends Pick<
  FieldProps<Input, Output>,
  'control' | 'name'
> {
  /** Owned by the form, which must not save while `picker.isPicking`. It sets the picked value. */
  picker: PhotoPickerFlow;
}

/** The value is a `photoId` or null. */
export function PhotoPickerField<Input extends FieldValues, Output>({
  control,
  name,
  picker: { openPicker, isPicking, pickerElement },
}: PhotoPickerFieldProps<Input, Output>): ReactNode {
  const { value: photoId, onChange } = useController({ control, name }).field;
  const hasPhoto = photoId !== null;

  return (
    <FieldFrame name={name} label="Photo" isOptional>
      <View style={styles.row}>
        {hasPhoto && (
          <PhotoImage photoId={photoId} accessibilityLabel="Chosen photo" style={styles.preview} />
        )}
        <View style={styles.buttons}>
          <Button
            label={hasPhoto ? 'Change photo' : 'Add photo'}
            glyph={Camera}
            variant="outlined"
            size="standard"
            isBusy={isPicking}
            onPress={openPicker}
          />
          {hasPhoto && (
            <Button
              label="Remove photo"
              glyph={Trash}
              variant="card"
              size="standard"
              onPress={() => onChange(null)}
            />
          )}
        </View>
      </View>
      {pickerElement}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: RADIUS.control },
  buttons: { flex: 1, gap: SPACE.sm },
});
