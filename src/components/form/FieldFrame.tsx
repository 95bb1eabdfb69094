import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';
import { FieldRegistryContext } from './fieldRegistry';

export interface FieldLabelProps {
  label: string;
  isOptional?: boolean;
  /** Shown under the field while it has no error. */
  hint?: string;
}

interface FieldFrameProps extends FieldLabelProps {
  /** The form field's name, by which its form scrolls to it. */
  name?: string;
  /** Follows the label in a lighter style, such as the meaning of the chosen score. */
  labelDetail?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  name,
  label,
  labelDetail,
  isOptional,
  hint,
  errorMessage,
  children,
}: FieldFrameProps): ReactNode {
  const registry = use(FieldRegistryContext);
  const detail = labelDetail ?? (isOptional ? 'Optional' : undefined);
  const footnote = errorMessage ?? hint;
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);

  function registerFrame(view: View | null): void {
    if (name !== undefined) registry?.frames.set(name, view);
  }

  return (
    <View ref={registerFrame} collapsable={false} style={styles.frame}>
      <View style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        {Boolean(detail) && <AppText variant="secondary">{detail}</AppText>}
      </View>
      {children}
      {Boolean(footnote) && (
        <AppText variant="secondary" tone={errorMessage ? 'danger' : undefined}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
