import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';

import {Banner} from '@/components/Banner';
import {useAnnouncement} from '@/hooks/useAnnouncement';

interface WarningBannerProps {
  message: string;
  action?: {label: string; onPress(): void};
}

export function WarningBanner(props: WarningBannerProps): ReactElement {
  useAnnouncement(props.message);
  return <Banner tone="warning" icon={TriangleAlert} {...props} />;
}
