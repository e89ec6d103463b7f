import type {ReactElement} from 'react';

import {AppText} from '@/components/AppText';
import {useAnnouncement} from '@/hooks/useAnnouncement';

/** An error message that spans a row of fields. */
export function FieldError({message}: {message: string}): ReactElement {
  useAnnouncement(message);
  return (
    <AppText variant="secondary" className="font-inter-medium text-danger-text">
      {message}
    </AppText>
  );
}
