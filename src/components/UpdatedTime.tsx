import type {ReactElement} from 'react';

import {useRelativeTime} from '@/hooks/useRelativeTime';

import {AppText} from './AppText';

interface UpdatedTimeProps {
  updatedAt: string;
  className?: string;
}

export function UpdatedTime({
  updatedAt,
  className,
}: UpdatedTimeProps): ReactElement {
  const relativeTime = useRelativeTime(updatedAt);
  return (
    <AppText variant="secondary" className={className}>
      updated {relativeTime}
    </AppText>
  );
}
