import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {EDIT_STATE_BADGES} from '@/components/badgeStyles';
import {CodeChangeHighlight} from '@/components/CodeChangeHighlight';
import {CodeText} from '@/components/CodeText';
import {LabelledCode} from '@/components/LabelledCode';
import {useGateCode} from '@/hooks/useGateCode';
import {fitCodeFontSize} from '@/utils/fitCodeFontSize';

/** The screen margin and the bar's padding, on both sides. */
const HORIZONTAL_INSET = 72;
const BLANK_CODE_FONT_SIZE = 20;

/** A code that does not fit beside the label takes its own line. */
export function GateCodeBar({propertyId}: {propertyId: string}): ReactElement {
  const {record, pendingEdit, displayedCode} = useGateCode(propertyId);
  const {width} = useWindowDimensions();
  const fontSize = displayedCode
    ? fitCodeFontSize(displayedCode, {
        availableWidth: width - HORIZONTAL_INSET,
        minFontSize: 20,
        maxFontSize: 32,
      })
    : BLANK_CODE_FONT_SIZE;

  return (
    <View className="min-h-14 justify-center overflow-hidden rounded-card bg-code-surface px-4 py-2">
      <CodeChangeHighlight propertyId={propertyId} code={displayedCode} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="caption" className="text-code-text-secondary">
            Gate code
          </AppText>
          {pendingEdit && <Badge {...EDIT_STATE_BADGES[pendingEdit.state]} />}
        </View>
        <CodeText
          code={displayedCode}
          fontSize={fontSize}
          className="text-code-text"
        />
      </View>
      {pendingEdit && (
        <LabelledCode
          label="Other drivers see"
          code={record?.code ?? null}
          className="pb-1 text-code-text-secondary"
        />
      )}
    </View>
  );
}
