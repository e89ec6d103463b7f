import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';

import {useAnnouncement} from '@/hooks/useAnnouncement';

import {Banner} from './Banner';

/** Shows and announces the failure of an action. */
export function ErrorBanner({message}: {message: string}): ReactElement {
  useAnnouncement(message);
  return <Banner tone="danger" icon={CircleAlert} message={message} />;
}
