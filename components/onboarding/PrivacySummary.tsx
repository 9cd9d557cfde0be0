import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';

const STATEMENTS: { icon: IconName; title: string }[] = [
  { icon: 'person-outline', title: 'No account' },
  { icon: 'cloud-offline-outline', title: 'No cloud' },
  { icon: 'eye-off-outline', title: 'No tracking or ads' },
];

export function PrivacySummary(): ReactElement {
  return (
    <ListCard>
      {STATEMENTS.map(({ icon, title }) => (
        <ListItem
          key={title}
          leading={<IconBadge icon={icon} />}
          title={title}
          trailing={<Icon name="checkmark" color="actionBackground" />}
        />
      ))}
    </ListCard>
  );
}
