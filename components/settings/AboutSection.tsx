import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { Section } from '@/components/ui/Section';
import { Typography } from '@/components/ui/Typography';

export function AboutSection(): ReactElement {
  return (
    <Section label="About">
      <ListCard>
        <ListItem
          leading={<Icon name="lock-closed-outline" />}
          title="Everything stays on this phone"
          subtitle="No account, cloud, tracking or ads. Your data is left out of phone backups too, so export a copy now and then."
        />
      </ListCard>
      <Typography variant="caption" color="secondaryText" align="center">
        Daycrest {Constants.expoConfig?.version}
      </Typography>
    </Section>
  );
}
