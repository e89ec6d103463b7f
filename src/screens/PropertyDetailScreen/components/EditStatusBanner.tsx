import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {LabelledCode} from '@/components/LabelledCode';
import {OfflineBanner} from '@/components/OfflineBanner';
import {TextButton} from '@/components/TextButton';
import {useGateCode} from '@/hooks/useGateCode';
import {useOfflineMessage} from '@/hooks/useOfflineMessage';
import {useRuntime} from '@/hooks/useRuntime';
import {describeGateCode} from '@/utils/gateCode';

import {useIsEditDelayed} from '../hooks/useIsEditDelayed';

/** Explains why the property's edit is not saved yet, and whether the phone is offline. */
export function EditStatusBanner({
  propertyId,
}: {
  propertyId: string;
}): ReactElement {
  const navigation = useNavigation();
  const {sync} = useRuntime();
  const {record, pendingEdit} = useGateCode(propertyId);
  const isEditDelayed = useIsEditDelayed(pendingEdit);
  const offlineMessage = useOfflineMessage();
  const serverCode = record?.code ?? null;
  const {text, spokenText} = describeGateCode(serverCode);
  const discardEdit = (): void => sync.discardEdit(propertyId);

  if (pendingEdit === null || !isEditDelayed) {
    return <OfflineBanner />;
  }
  if (pendingEdit.state === 'conflict') {
    return (
      <>
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={`Your change isn't saved. Other drivers see ${text}.`}
          accessibilityLabel={`Your change isn't saved. Other drivers see ${spokenText}.`}
          action={{
            label: 'Review',
            onPress: () =>
              navigation.navigate('GateCodeConflict', {propertyId}),
          }}
        />
        <OfflineBanner />
      </>
    );
  }
  if (pendingEdit.state === 'failed') {
    return (
      <>
        <View className="gap-2.5 rounded-[14px] bg-danger-subtle p-3.5">
          <LabelledCode
            label="We couldn't send your change. Other drivers still see"
            code={serverCode}
            className="font-inter-medium text-danger-text"
          />
          <View className="flex-row flex-wrap items-center justify-between gap-2.5">
            <TextButton
              label="Discard"
              tone="danger"
              size="large"
              onPress={discardEdit}
            />
            <Button
              label="Retry"
              icon={RefreshCw}
              onPress={() => sync.retryEdit(propertyId)}
              className="min-h-12 px-6"
            />
          </View>
        </View>
        <OfflineBanner />
      </>
    );
  }
  const reason = offlineMessage ?? "We'll try sending your change again.";
  return (
    <Banner
      tone="warning"
      icon={offlineMessage === null ? Clock : WifiOff}
      message={`${reason} Other drivers still see ${text}.`}
      accessibilityLabel={`${reason} Other drivers still see ${spokenText}.`}
      action={{label: 'Discard', onPress: discardEdit}}
    />
  );
}
