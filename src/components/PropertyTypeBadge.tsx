import type {ReactElement} from 'react';

import type {PropertyType} from '@/api/types';

import {Badge} from './Badge';
import {PROPERTY_TYPE_BADGES} from './badgeStyles';

export function PropertyTypeBadge({type}: {type: PropertyType}): ReactElement {
  const {label, tone} = PROPERTY_TYPE_BADGES[type];
  return <Badge label={label} tone={tone} />;
}
