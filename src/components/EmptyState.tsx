import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {StatusMessage, type StatusMessageProps} from './StatusMessage';

interface EmptyStateProps extends StatusMessageProps {
  action?: ReactNode;
}

/** Fills the body of a screen that has no content to show. */
export function EmptyState({
  action,
  ...messageProps
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow px-4 py-4">
      <View className="grow" />
      <StatusMessage {...messageProps} />
      {action && (
        <View className="mt-6 min-w-[220px] self-center">{action}</View>
      )}
      <View className="grow-[2]" />
    </View>
  );
}
