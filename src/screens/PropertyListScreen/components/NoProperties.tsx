import Building2 from 'lucide-react-native/icons/building-2';
import type {ReactElement} from 'react';

import {EmptyState} from '@/components/EmptyState';

export function NoProperties(): ReactElement {
  return (
    <EmptyState
      icon={Building2}
      tone="primary"
      title="No properties yet"
      message="Apartments and hotels appear here as your manager adds them. Managers unlock their tools in Settings."
    />
  );
}
