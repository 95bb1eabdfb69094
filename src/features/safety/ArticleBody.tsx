import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { AppText } from '../../components/AppText';
import { useAppTheme } from '../../core/theme/appTheme';
import { RADIUS, SPACE } from '../../core/theme/metrics';
import type { Tone } from '../../core/theme/palette';
import { FONT_FAMILY, TEXT_STYLES } from '../../core/theme/textStyles';

const BODY_LINE_HEIGHT = 24;

interface BlockProps {
  tone: Tone;
  children: ReactNode;
}

function KeyPoints({ tone, children }: BlockProps): ReactNode {
  const { text, fill } = useAppTheme().palette.tones[tone];
  return (
    <View style={[styles.keyPoints, { backgroundColor: fill, borderColor: text }]}>
      <AppText variant="section" role="heading" tone={tone}>
        Key points
      </AppText>
      {children}
    </View>
  );
}

function NumberedItem({
  stepNumber,
  tone,
  children,
}: BlockProps & { stepNumber: number }): ReactNode {
  const { fill } = useAppTheme().palette.tones[tone];
  return (
    <View style={styles.listItem}>
      <View style={[styles.stepNumber, { backgroundColor: fill }]}>
        <AppText variant="label" tone={tone} isCentered isTabular style={styles.marker}>
          {stepNumber}
        </AppText>
      </View>
      <View style={styles.listItemContent}>{children}</View>
    </View>
  );
}

function BulletItem({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.listItem}>
      <AppText aria-hidden style={styles.marker}>
        •
      </AppText>
      <View style={styles.listItemContent}>{children}</View>
    </View>
  );
}

function createRenderRules(isEmergency: boolean): RenderRules {
  return {
    blockquote: (node, children) => (
      <KeyPoints key={node.key} tone={isEmergency ? 'danger' : 'ok'}>
        {children}
      </KeyPoints>
    ),
    heading2: (node, children) => (
      <AppText key={node.key} variant="smallTitle" role="heading" style={styles.heading}>
        {children}
      </AppText>
    ),
    list_item: (node, children, [parentNode]) =>
      parentNode?.type === 'ordered_list' ? (
        <NumberedItem
          key={node.key}
          stepNumber={node.index + 1}
          tone={isEmergency ? 'critical' : 'primary'}
        >
          {children}
        </NumberedItem>
      ) : (
        <BulletItem key={node.key}>{children}</BulletItem>
      ),
  };
}

interface ArticleBodyProps {
  markdown: string;
  isEmergency?: boolean;
}

export function ArticleBody({ markdown, isEmergency = false }: ArticleBodyProps): ReactNode {
  const { palette } = useAppTheme();
  const themedStyles = { ...markdownStyles, text: { color: palette.text } };
  return (
    <Markdown rules={createRenderRules(isEmergency)} style={themedStyles}>
      {markdown}
    </Markdown>
  );
}

// The keys are react-native-markdown-display's node types.
const markdownStyles = StyleSheet.create({
  body: { ...TEXT_STYLES.body, lineHeight: BODY_LINE_HEIGHT, gap: SPACE.md },
  heading2: TEXT_STYLES.smallTitle,
  paragraph: { marginTop: 0, marginBottom: 0 },
  // With the library's default weight of "bold", Android would substitute the system font.
  strong: { fontFamily: FONT_FAMILY.semibold, fontWeight: 'normal' },
  bullet_list: { gap: SPACE.sm },
  ordered_list: { gap: SPACE.lg },
});

const styles = StyleSheet.create({
  keyPoints: { padding: SPACE.lg, gap: SPACE.sm, borderRadius: RADIUS.card, borderWidth: 1 },
  heading: { marginTop: SPACE.md },
  listItem: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  listItemContent: { flex: 1 },
  marker: { lineHeight: BODY_LINE_HEIGHT },
  stepNumber: {
    minWidth: BODY_LINE_HEIGHT,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.chip,
  },
});
