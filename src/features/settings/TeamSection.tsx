import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Section } from '../../components/Section';
import { useFormatter } from '../../components/useFormatter';
import { suggestEmergencyNumber } from '../../core/emergencyNumbers';
import { joinDetails } from '../../core/text';
import { useServices } from '../../services/servicesContext';
import { useIsOwner, useTeam } from '../../sync/workspaceHooks';
import { formatCurrencyName } from '../teamSetup';
import { EmergencyNumberSheet } from './EmergencyNumberSheet';
import { SettingsRow } from './SettingsRow';

export function TeamSection(): ReactNode {
  const { currency, taxRatePct, emergencyNumber } = useTeam();
  const isOwner = useIsOwner();
  const { formatNumber } = useFormatter();
  const suggestedNumber = suggestEmergencyNumber(useServices().locale.regionCode);
  const [isEditingNumber, setIsEditingNumber] = useState(false);
  const emergencyNumberText = emergencyNumber ?? `${suggestedNumber}, from this phone’s region`;

  if (!isOwner) {
    return (
      <Section title="Team">
        <RowGroup>
          <DetailRow label="Currency" value={formatCurrencyName(currency)} />
          <DetailRow label="Emergency number" value={emergencyNumberText} />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section title="Team">
      <RowGroup>
        <SettingsRow
          title="Name, currency and tax"
          subtitle={joinDetails(currency, `${formatNumber(taxRatePct)}% tax`)}
          glyph={Users}
          onPress={() => router.navigate('/team-edit')}
        />
        <SettingsRow
          title="Business details"
          subtitle="The letterhead on your PDFs"
          glyph={ReceiptText}
          onPress={() => router.navigate('/business-edit')}
        />
        <SettingsRow
          title="Emergency number"
          subtitle={emergencyNumberText}
          glyph={Siren}
          onPress={() => setIsEditingNumber(true)}
        />
      </RowGroup>
      {isEditingNumber && (
        <EmergencyNumberSheet
          initialNumber={emergencyNumber ?? suggestedNumber}
          onClose={() => setIsEditingNumber(false)}
        />
      )}
    </Section>
  );
}
