import BedDouble from 'lucide-react-native/icons/bed-double';
import Building2 from 'lucide-react-native/icons/building-2';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type {PropertyType} from '@/api/types';
import type {PendingEditState} from '@/atoms/pendingEdits';

import type {BadgeProps} from './Badge';

export const PROPERTY_TYPE_BADGES: Record<
  PropertyType,
  Required<BadgeProps>
> = {
  apartment: {label: 'Apartment', tone: 'primary', icon: Building2},
  hotel: {label: 'Hotel', tone: 'hotel', icon: BedDouble},
};

export const EDIT_STATE_BADGES: Record<
  PendingEditState,
  Required<BadgeProps>
> = {
  pending: {label: 'Pending', tone: 'warning', icon: Clock},
  sent: {label: 'Pending', tone: 'warning', icon: Clock},
  conflict: {label: 'Conflict', tone: 'danger', icon: TriangleAlert},
  failed: {label: 'Not sent', tone: 'danger', icon: CircleAlert},
};
