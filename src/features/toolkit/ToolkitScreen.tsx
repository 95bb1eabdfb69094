import { router, type Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Diameter from 'lucide-react-native/icons/diameter';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type Glyph } from '../../components/icons/Icon';
import { IconTile } from '../../components/icons/IconTile';
import { Screen } from '../../components/screen/Screen';
import { SPACE } from '../../core/theme/metrics';
import { useIsOwner } from '../../sync/workspaceHooks';

interface ToolCardProps {
  title: string;
  description: string;
  glyph: Glyph;
  href: Href;
}

function ToolCard({ title, description, glyph, href }: ToolCardProps): ReactNode {
  return (
    <Card onPress={() => router.navigate(href)} style={styles.card}>
      <IconTile glyph={glyph} size={48} />
      <View style={styles.texts}>
        <AppText variant="smallTitle">{title}</AppText>
        <AppText variant="secondary">{description}</AppText>
      </View>
      <Icon glyph={ChevronRight} size={20} />
    </Card>
  );
}

export function ToolkitScreen(): ReactNode {
  const isOwner = useIsOwner();
  return (
    <Screen title="Toolkit" variant="tab">
      <AppText variant="secondary">For use on site, with or without signal.</AppText>
      <ToolCard
        title="Diameter calculator"
        description="Diameter and radius from a tape round the stem"
        glyph={Diameter}
        href="/diameter"
      />
      <ToolCard
        title="Log weight estimator"
        description="What a piece weighs, before you rig or lift it"
        glyph={Weight}
        href="/log-weight"
      />
      {isOwner && (
        <ToolCard
          title="Invoices"
          description="Pro-forma invoices, ready to share as a PDF"
          glyph={ReceiptText}
          href="/invoices"
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xl },
  texts: { flex: 1, gap: SPACE.xs },
});
