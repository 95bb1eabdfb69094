import { Redirect, useLocalSearchParams } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { DeferredContent } from '../../components/DeferredContent';
import { EmergencyCallButton } from '../../components/EmergencyCallButton';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { useLinks } from '../../components/useLinks';
import { SPACE } from '../../core/theme/metrics';
import { useServices } from '../../services/servicesContext';
import { ArticleBody } from './ArticleBody';
import { findArticle, getArticleContent, getGroupTitle } from './articleQueries';
import type { ArticleSource } from './safetyArticle';

function SourceRow({ source }: { source: ArticleSource }): ReactNode {
  const { openWebPage } = useLinks();
  return (
    <ListRow
      title={source.title}
      subtitle={source.publisher}
      trailing={<Icon glyph={ExternalLink} size={20} />}
      onPress={() => openWebPage(source.url)}
    />
  );
}

export function ArticleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { regionCode } = useServices().locale;
  const article = findArticle(id);
  if (article === undefined) return <Redirect href="/safety" />;
  const { body, sources } = getArticleContent(article, regionCode);

  return (
    <Screen title="Guidance" footer={article.isEmergency && <EmergencyCallButton />}>
      <View style={styles.titleBlock}>
        <AppText variant="section">{getGroupTitle(article)}</AppText>
        <AppText variant="largeTitle" role="heading">
          {article.title}
        </AppText>
      </View>
      <ArticleBody markdown={body} isEmergency={article.isEmergency} />
      <DeferredContent>
        <Section title="Sources">
          <RowGroup>
            {sources.map((source) => (
              <SourceRow key={source.url} source={source} />
            ))}
          </RowGroup>
        </Section>
      </DeferredContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ titleBlock: { gap: SPACE.xs } });
