import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Platform} from 'react-native';

import type {PropertyType} from '@/api/types';
import {PROPERTY_TYPE_BADGES} from '@/components/badgeStyles';
import {FieldRow} from '@/components/FieldRow';
import {type Segment, SegmentedControl} from '@/components/SegmentedControl';
import {useLayoutSize} from '@/hooks/useLayoutSize';

import type {PropertyFormValues} from '../form/propertyFormValues';
import {PropertyTextField} from './PropertyTextField';

const TYPE_SEGMENTS: Segment<PropertyType>[] = [
  {value: 'apartment', ...PROPERTY_TYPE_BADGES.apartment},
  {value: 'hotel', ...PROPERTY_TYPE_BADGES.hotel},
];

/** Number pads lack #, * or letters. */
const GATE_CODE_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

interface NameFieldsProps {
  hasGateCode: boolean;
  autoFocus: boolean;
}

export function NameFields({
  hasGateCode,
  autoFocus,
}: NameFieldsProps): ReactElement {
  const {isNarrow} = useLayoutSize();
  const {field: typeField} = useController<PropertyFormValues, 'type'>({
    name: 'type',
  });

  return (
    <>
      <FieldRow weights={[8, 5]} isStacked={isNarrow}>
        <PropertyTextField
          name="name"
          nextName={hasGateCode ? 'gateCode' : 'street'}
          label="Name"
          autoCapitalize="words"
          autoFocus={autoFocus}
        />
        {hasGateCode && (
          <PropertyTextField
            name="gateCode"
            nextName="street"
            label="Gate code"
            keyboardType={GATE_CODE_KEYBOARD_TYPE}
          />
        )}
      </FieldRow>
      <SegmentedControl<PropertyType>
        accessibilityLabel="Type"
        segments={TYPE_SEGMENTS}
        value={typeField.value}
        onChange={typeField.onChange}
      />
    </>
  );
}
