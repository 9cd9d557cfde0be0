import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { useExport } from '@/lib/hooks/useExport';

export function ExportSuggestion(): ReactElement {
  const exportData = useExport();
  return (
    <ListCard>
      <ListItem
        leading={<Icon name="share-outline" />}
        title="Export a copy of your check-ins"
        onPress={() => exportData('json')}
      />
    </ListCard>
  );
}
