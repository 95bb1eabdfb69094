import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SPACE } from '../../core/theme/metrics';
import { useExports } from '../exports';

export function InvoiceExportButtons({ invoiceId }: { invoiceId: string }): ReactNode {
  const { previewInvoicePdf, shareInvoicePdf } = useExports();
  return (
    <View style={styles.row}>
      <Button
        label="Preview PDF"
        glyph={FileText}
        variant="outlined"
        style={styles.previewButton}
        onPress={() => previewInvoicePdf(invoiceId)}
      />
      <Button
        label="Share"
        glyph={Share}
        style={styles.shareButton}
        onPress={() => void shareInvoicePdf(invoiceId)}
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
