import type { ReactElement } from 'react';

import { AboutSection } from '@/components/settings/AboutSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { RoutineSection } from '@/components/settings/RoutineSection';
import { StoredDataSection } from '@/components/settings/StoredDataSection';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { SPACING } from '@/lib/constants/layout';
import { useSettingsSummary } from '@/lib/hooks/useSettingsSummary';

export default function SettingsRoute(): ReactElement {
  const summaryQuery = useSettingsSummary();
  return (
    <ScreenContainer>
      <StackHeader title="Settings" exit="back" />
      <QueryContent query={summaryQuery}>
        {({ settings, entryCount, chronotype }) => (
          <ScrollContent style={{ gap: SPACING.xl }}>
            <AppearanceSection appearance={settings.appearance} />
            <RoutineSection reminderTime={settings.reminderTime} chronotype={chronotype} />
            <StoredDataSection entryCount={entryCount} lastExportedAt={settings.lastExportedAt} />
            <AboutSection />
          </ScrollContent>
        )}
      </QueryContent>
    </ScreenContainer>
  );
}
