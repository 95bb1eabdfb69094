import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Glyph } from '../../components/icons/Icon';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAppTheme } from '../../core/theme/appTheme';

interface SettingsRowProps {
  title: string;
  subtitle?: string;
  glyph: Glyph;
  tone?: 'danger';
  isBusy?: boolean;
  onPress: () => void;
}

export function SettingsRow({ glyph, tone, isBusy, ...rowProps }: SettingsRowProps): ReactNode {
  const { palette } = useAppTheme();
  const spinner = <ActivityIndicator aria-label="Working" color={palette.primary} />;
  return (
    <ListRow
      {...rowProps}
      titleTone={tone}
      leading={<IconTile glyph={glyph} tone={tone} />}
      trailing={isBusy ? spinner : undefined}
    />
  );
}
