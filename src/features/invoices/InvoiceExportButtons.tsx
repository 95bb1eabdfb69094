import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SPACE } from '../../core/theme/metrics';

interface InvoiceExportButtonsProps {
  onPreview: () => void;
  /** Share is busy until this resolves, because it can wait for the invoice number. */
  onShare: () => Promise<void>;
  /** True when the screen has another main button. */
  isSecondary?: boolean;
}

export function InvoiceExportButtons({
  onPreview,
  onShare,
  isSecondary = false,
}: InvoiceExportButtonsProps): ReactNode {
  const [isSharing, setIsSharing] = useState(false);
  const size = isSecondary ? 'standard' : 'large';

  async function shareInvoice(): Promise<void> {
    setIsSharing(true);
    await onShare();
    setIsSharing(false);
  }

  return (
    <View style={styles.row}>
      <Button
        label="Preview PDF"
        glyph={FileText}
        variant="outlined"
        size={size}
        style={styles.previewButton}
        onPress={() => onPreview()}
      />
      <Button
        label="Share"
        glyph={Share}
        variant={isSecondary ? 'outlined' : 'primary'}
        size={size}
        isBusy={isSharing}
        style={styles.shareButton}
        onPress={() => void shareInvoice()}
      />
    </View>
  );
}

// In equal columns, "Preview PDF" wraps at 320 dp. Share takes most of any spare width instead.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  previewButton: { flexGrow: 1 },
  shareButton: { flexGrow: 4 },
});
