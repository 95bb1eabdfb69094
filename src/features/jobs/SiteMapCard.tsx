import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import type { SiteMapProps } from '../../services/nativeViews';
import { useServices } from '../../services/servicesContext';

export function SiteMapCard(mapProps: SiteMapProps): ReactNode {
  const { nativeViews } = useServices();
  return (
    <Card style={styles.card}>
      <nativeViews.SiteMap {...mapProps} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { aspectRatio: 1.7, padding: 0, overflow: 'hidden' } });
