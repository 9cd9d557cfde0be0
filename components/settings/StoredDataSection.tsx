import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { Section } from '@/components/ui/Section';
import { toLocalDateTime } from '@/lib/domain/localDateTime';
import { useCalendarPreferences, useToday } from '@/lib/hooks/useClock';
import { useDataDeletion } from '@/lib/hooks/useDataDeletion';
import { useExport } from '@/lib/hooks/useExport';
import { formatShortDate } from '@/lib/utils/dateFormat';

import { DeleteAllModal } from './DeleteAllModal';

interface StoredDataSectionProps {
  entryCount: number;
  lastExportedAt: string | null;
}

export function StoredDataSection({
  entryCount,
  lastExportedAt,
}: StoredDataSectionProps): ReactElement {
  const today = useToday();
  const { timeZone } = useCalendarPreferences();
  const exportData = useExport();
  const deleteData = useDataDeletion();
  const [isDeleteModalOpen, setIsDeleteModalOpen] = useState(false);

  const lastExportText = lastExportedAt
    ? `Last export: ${formatShortDate(toLocalDateTime(new Date(lastExportedAt), timeZone).date, today)}`
    : 'No export yet';

  function closeDeleteModal(isConfirmed: boolean): void {
    setIsDeleteModalOpen(false);
    if (isConfirmed) void deleteData();
  }

  return (
    <View>
      <Section label="Your data">
        <ListCard>
          <ListItem
            leading={<Icon name="share-outline" />}
            title="Export JSON"
            subtitle={`A full copy you can restore\n${lastExportText}`}
            onPress={() => exportData('json')}
          />
          <ListItem
            leading={<Icon name="grid-outline" />}
            title="Export CSV"
            subtitle="For a spreadsheet"
            onPress={() => exportData('csv')}
          />
          <ListItem
            leading={<Icon name="download-outline" />}
            title="Restore from an export"
            onPress={() => router.navigate('/restore')}
          />
          <ListItem
            leading={<Icon name="trash-outline" />}
            title="Delete all data"
            onPress={() => setIsDeleteModalOpen(true)}
          />
        </ListCard>
      </Section>
      {isDeleteModalOpen && <DeleteAllModal entryCount={entryCount} onClose={closeDeleteModal} />}
    </View>
  );
}
