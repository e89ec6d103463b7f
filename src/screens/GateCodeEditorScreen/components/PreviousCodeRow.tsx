import History from 'lucide-react-native/icons/history';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {LabelledCode} from '@/components/LabelledCode';
import {TextButton} from '@/components/TextButton';

interface PreviousCodeRowProps {
  previousCode: string;
  onUse(code: string): void;
}

export function PreviousCodeRow({
  previousCode,
  onUse,
}: PreviousCodeRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={History} color="foregroundSecondary" size={17} />
      <LabelledCode
        label="Previous code"
        code={previousCode}
        className="min-w-0 flex-1 py-1.5"
      />
      <TextButton label="Use this" onPress={() => onUse(previousCode)} />
    </View>
  );
}
