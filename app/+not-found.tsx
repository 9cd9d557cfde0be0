import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';

export default function NotFoundRoute(): ReactElement {
  return <NotFoundScreen />;
}
