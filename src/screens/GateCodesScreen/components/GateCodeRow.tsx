import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import type {Property} from '@/api/types';
import type {PendingEditState} from '@/atoms/pendingEdits';
import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {EDIT_STATE_BADGES} from '@/components/badgeStyles';
import {CodeChangeHighlight} from '@/components/CodeChangeHighlight';
import {CodeText} from '@/components/CodeText';
import {LabelledCode} from '@/components/LabelledCode';
import {UpdatedTime} from '@/components/UpdatedTime';
import {useGateCode} from '@/hooks/useGateCode';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {mergeClasses} from '@/theme/mergeClasses';
import {runAfterKeyboardHides} from '@/utils/runAfterKeyboardHides';

/** A longer code gets a line of its own. */
const MAX_INLINE_CODE_LENGTHS = {narrow: 6, regular: 9};

/** A conflict is resolved in its prompt, and a failed edit is retried on Property Detail. */
const ROUTES_BY_EDIT_STATE = {
  pending: 'GateCodeEditor',
  sent: 'GateCodeEditor',
  conflict: 'GateCodeConflict',
  failed: 'PropertyDetail',
} as const satisfies Record<PendingEditState, string>;

export const GateCodeRow = memo(function GateCodeRowView({
  property,
}: {
  property: Property;
}): ReactElement {
  const navigation = useNavigation();
  const {hasLargeText, isNarrow} = useLayoutSize();
  const {record, pendingEdit, displayedCode} = useGateCode(property.id);
  const isStacked =
    hasLargeText ||
    (displayedCode ?? '').length >
      MAX_INLINE_CODE_LENGTHS[isNarrow ? 'narrow' : 'regular'];
  const routeName =
    pendingEdit === null
      ? 'GateCodeEditor'
      : ROUTES_BY_EDIT_STATE[pendingEdit.state];

  return (
    <Pressable
      role="button"
      onPress={() =>
        runAfterKeyboardHides(() =>
          navigation.navigate(routeName, {propertyId: property.id}),
        )
      }
      className={mergeClasses(
        'min-h-[76px] border-b border-border py-3 active:opacity-60',
        isStacked ? 'items-start gap-2' : 'flex-row items-center gap-3',
      )}>
      <View className={isStacked ? 'self-stretch' : 'flex-1'}>
        <AppText variant="label">{property.name}</AppText>
        <AppText variant="secondary">{property.street}</AppText>
        {pendingEdit === null ? (
          record && <UpdatedTime updatedAt={record.updatedAt} />
        ) : (
          <View className="flex-row flex-wrap items-center gap-x-1.5 pt-0.5">
            <Badge {...EDIT_STATE_BADGES[pendingEdit.state]} />
            <LabelledCode
              label="others see"
              code={record?.code ?? null}
              className="shrink"
            />
          </View>
        )}
      </View>
      <View className="max-w-full overflow-hidden rounded-xl bg-code-surface px-3 py-2">
        <CodeChangeHighlight propertyId={property.id} code={displayedCode} />
        <CodeText
          code={displayedCode}
          fontSize={20}
          className="text-code-text"
        />
      </View>
    </Pressable>
  );
});
