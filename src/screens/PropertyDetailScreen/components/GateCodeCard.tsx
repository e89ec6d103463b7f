import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {EDIT_STATE_BADGES} from '@/components/badgeStyles';
import {CodeChangeHighlight} from '@/components/CodeChangeHighlight';
import {CodeText} from '@/components/CodeText';
import {Icon} from '@/components/Icon';
import {LabelledCode} from '@/components/LabelledCode';
import {UpdatedTime} from '@/components/UpdatedTime';
import {useGateCode} from '@/hooks/useGateCode';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {fitCodeFontSize} from '@/utils/fitCodeFontSize';

import {useIsEditDelayed} from '../hooks/useIsEditDelayed';

/** The screen margin and the card padding, on both sides. */
const HORIZONTAL_INSET = 80;
const BLANK_CODE_FONT_SIZE = 34;

export function GateCodeCard({propertyId}: {propertyId: string}): ReactElement {
  const {record, pendingEdit, displayedCode} = useGateCode(propertyId);
  const isEditDelayed = useIsEditDelayed(pendingEdit);
  const {width} = useWindowDimensions();
  const {isNarrow} = useLayoutSize();
  const fontSize = displayedCode
    ? fitCodeFontSize(displayedCode, {
        availableWidth: width - HORIZONTAL_INSET,
        minFontSize: 18,
        maxFontSize: 60,
      })
    : BLANK_CODE_FONT_SIZE;

  return (
    <View className="gap-1 overflow-hidden rounded-card bg-code-surface px-5 py-4">
      <CodeChangeHighlight propertyId={propertyId} code={displayedCode} />
      <View className="min-h-[22px] flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="flex-row items-center gap-1.5">
          {!isNarrow && (
            <Icon icon={KeyRound} color="codeTextSecondary" size={15} />
          )}
          <AppText variant="caption" className="text-code-text-secondary">
            Gate code
          </AppText>
        </View>
        {pendingEdit && <Badge {...EDIT_STATE_BADGES[pendingEdit.state]} />}
        {!pendingEdit && record && (
          <UpdatedTime
            updatedAt={record.updatedAt}
            className="text-code-text-secondary"
          />
        )}
      </View>
      <CodeText
        code={displayedCode}
        fontSize={fontSize}
        className="text-code-text"
      />
      {!pendingEdit && record?.previousCode && (
        <LabelledCode
          label="Previous code"
          code={record.previousCode}
          className="text-code-text-secondary"
        />
      )}
      {pendingEdit && !isEditDelayed && (
        <LabelledCode
          label="Other drivers still see"
          code={record?.code ?? null}
          className="text-code-text-secondary"
        />
      )}
    </View>
  );
}
