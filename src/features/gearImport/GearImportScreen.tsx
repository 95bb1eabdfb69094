import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Save from 'lucide-react-native/icons/save';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OwnerOnly } from '../../components/screen/OwnerOnly';
import { Screen } from '../../components/screen/Screen';
import { useServices } from '../../services/servicesContext';
import { ImportPreview } from './ImportPreview';
import { readGearFile, type GearFile } from './readGearFile';

const READ_FAILURE = {
  message: 'The file couldn’t be opened. Save a copy to this phone and choose it again.',
};

function ImportSteps(): ReactNode {
  return (
    <RowGroup>
      <ListRow
        title="One row for each item"
        subtitle="Under headings such as Name, Serial, Last inspected"
        leading={<IconTile glyph={Table} />}
      />
      <ListRow
        title="Save it as CSV UTF-8"
        subtitle="From Excel, Numbers or Sheets, up to 5,000 rows"
        leading={<IconTile glyph={Save} />}
      />
      <ListRow
        title="Check it, then add it"
        subtitle="Nothing is saved until you confirm"
        leading={<IconTile glyph={ListChecks} />}
      />
    </RowGroup>
  );
}

function GearImportFlow(): ReactNode {
  const { documentPicker, logError } = useServices();
  const [readResult, setReadResult] = useState<GearFile | { message: string } | null>(null);
  const [isReading, setIsReading] = useState(false);
  const [fileCount, setFileCount] = useState(0);

  async function chooseFile(): Promise<void> {
    if (isReading) return;
    setIsReading(true);
    try {
      const pickedDocument = await documentPicker.pickDocument();
      if (pickedDocument !== null) {
        setReadResult(await readGearFile(pickedDocument));
        setFileCount(fileCount + 1);
      }
    } catch (error) {
      logError(error);
      setReadResult(READ_FAILURE);
    }
    setIsReading(false);
  }

  if (readResult !== null && 'table' in readResult) {
    // The key discards the column matches and answers of an earlier file.
    return <ImportPreview key={fileCount} file={readResult} onChooseFile={chooseFile} />;
  }
  return (
    <Screen
      title="Import gear"
      footer={
        <Button label="Choose a CSV file" glyph={FileUp} isBusy={isReading} onPress={chooseFile} />
      }
    >
      {readResult ? (
        <Notice tone="danger" title="Couldn’t read that file" message={readResult.message} />
      ) : (
        <AppText variant="title" role="heading">
          Bring in your spreadsheet
        </AppText>
      )}
      <ImportSteps />
    </Screen>
  );
}

export function GearImportScreen(): ReactNode {
  return (
    <OwnerOnly>
      <GearImportFlow />
    </OwnerOnly>
  );
}
