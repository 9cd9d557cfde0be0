import type { ReactElement } from 'react';

import { ChoiceGroup, type Choice } from '@/components/ui/ChoiceGroup';
import { Section } from '@/components/ui/Section';
import type { AppearanceSetting } from '@/lib/domain/settings';
import { useSettingsChange } from '@/lib/hooks/useSettings';

const APPEARANCE_CHOICES: Choice<AppearanceSetting>[] = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export function AppearanceSection({ appearance }: { appearance: AppearanceSetting }): ReactElement {
  const changeSettings = useSettingsChange();
  return (
    <Section label="Appearance">
      <ChoiceGroup
        label="Appearance"
        choices={APPEARANCE_CHOICES}
        value={appearance}
        onChange={(value) => changeSettings({ appearance: value })}
      />
    </Section>
  );
}
