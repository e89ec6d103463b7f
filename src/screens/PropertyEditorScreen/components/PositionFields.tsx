import type {ReactElement} from 'react';
import {useFormContext, useFormState, useWatch} from 'react-hook-form';
import {Platform, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {FieldRow} from '@/components/FieldRow';
import type {Coordinates} from '@/services/PinMapView';

import {
  formatPosition,
  isPositionStale,
  parsePosition,
  validateDeliveryArea,
} from '../form/position';
import type {PropertyFormValues} from '../form/propertyFormValues';
import {useDeliveryArea} from '../hooks/useDeliveryArea';
import {useSetFormValues} from '../hooks/useSetFormValues';
import {FieldError} from './FieldError';
import {PinMap} from './PinMap';
import {PropertyTextField} from './PropertyTextField';
import {WarningBanner} from './WarningBanner';

/** The numeric keypad of iOS has no minus sign. */
const COORDINATE_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function PositionFields(): ReactElement {
  const {control} = useFormContext<PropertyFormValues>();
  const [latitude, longitude, street, positionStreet] = useWatch({
    control,
    name: ['latitude', 'longitude', 'street', 'positionStreet'],
  });
  const {errors} = useFormState({control, name: ['latitude', 'longitude']});
  const setFormValues = useSetFormValues();
  const deliveryArea = useDeliveryArea();

  const position = parsePosition({latitude, longitude});
  const errorMessage =
    errors.latitude?.message ??
    errors.longitude?.message ??
    validateDeliveryArea(position, deliveryArea);

  const movePin = (newPosition: Coordinates | null): void =>
    setFormValues({...formatPosition(newPosition), positionStreet: street});

  const coordinateProps = {
    isErrorHidden: true,
    keyboardType: COORDINATE_KEYBOARD_TYPE,
    onChangeText: () => setFormValues({positionStreet: street}),
  } as const;

  return (
    <>
      {isPositionStale({latitude, longitude, street, positionStreet}) && (
        <WarningBanner
          message={`The pin is still at ${positionStreet.trim()}. Look up the new address, or move the pin.`}
          action={{label: 'Clear pin', onPress: () => movePin(null)}}
        />
      )}
      <PinMap position={position} onPositionChange={movePin} />
      <View className="gap-2">
        <FieldRow weights={[1, 1]}>
          <PropertyTextField
            name="latitude"
            nextName="longitude"
            label="Latitude"
            {...coordinateProps}
          />
          <PropertyTextField
            name="longitude"
            nextName="notes"
            label="Longitude"
            {...coordinateProps}
          />
        </FieldRow>
        {errorMessage !== undefined && <FieldError message={errorMessage} />}
        {errorMessage === undefined && position === null && (
          <AppText variant="secondary">
            Optional. Without a pin, Navigate uses the address.
          </AppText>
        )}
      </View>
    </>
  );
}
