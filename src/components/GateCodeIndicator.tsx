import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useGateCode} from '@/hooks/useGateCode';
import {TONE_STYLES} from '@/theme/tones';
import {formatGateCode} from '@/utils/gateCode';

import {AppText} from './AppText';
import type {BadgeProps} from './Badge';
import {EDIT_STATE_BADGES} from './badgeStyles';
import {Icon} from './Icon';

const HAS_CODE_INDICATOR: Required<BadgeProps> = {
  label: 'Gate code',
  tone: 'neutral',
  icon: KeyRound,
};

/** States whether a property has a gate code, or the state of its pending edit. */
export function GateCodeIndicator({
  propertyId,
}: {
  propertyId: string;
}): ReactElement {
  const {displayedCode, pendingEdit} = useGateCode(propertyId);

  if (pendingEdit === null && !displayedCode) {
    return (
      <AppText variant="badge" className="font-inter text-foreground-secondary">
        {formatGateCode(displayedCode)}
      </AppText>
    );
  }
  const {label, tone, icon} =
    pendingEdit === null
      ? HAS_CODE_INDICATOR
      : EDIT_STATE_BADGES[pendingEdit.state];
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} color={TONE_STYLES[tone].iconColor} size={13} />
      <AppText variant="badge" className={TONE_STYLES[tone].textClass}>
        {label}
      </AppText>
    </View>
  );
}
