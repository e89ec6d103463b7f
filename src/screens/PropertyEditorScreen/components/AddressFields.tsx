import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {FieldRow} from '@/components/FieldRow';
import {useLayoutSize} from '@/hooks/useLayoutSize';

import type {PropertyFormValues} from '../form/propertyFormValues';
import {useAddressLookup} from '../hooks/useAddressLookup';
import {useDuplicateProperty} from '../hooks/useDuplicateProperty';
import {FieldError} from './FieldError';
import {LookupResult} from './LookupResult';
import {PropertyTextField} from './PropertyTextField';
import {RevealedView} from './RevealedView';
import {WarningBanner} from './WarningBanner';

export function AddressFields({
  propertyId,
}: {
  propertyId: string;
}): ReactElement {
  const {isNarrow} = useLayoutSize();
  const lookup = useAddressLookup();
  const duplicateProperty = useDuplicateProperty(propertyId);
  const {errors} = useFormState<PropertyFormValues>({name: 'street'});

  return (
    <>
      <View className="gap-2">
        <AppText variant="caption" aria-hidden>
          Street address
        </AppText>
        <FieldRow weights={[1, 0]}>
          <PropertyTextField
            name="street"
            nextName="city"
            label="Street address"
            isLabelHidden
            isErrorHidden
            autoCapitalize="words"
            onChangeText={lookup.clearMatches}
          />
          <Button
            variant="subtle"
            label="Look up"
            isBusy={lookup.isPending}
            onPress={lookup.lookUpStreet}
            className={isNarrow ? undefined : 'px-4'}
          />
        </FieldRow>
        {errors.street?.message && (
          <FieldError message={errors.street.message} />
        )}
        {lookup.matches && (
          <RevealedView>
            <LookupResult
              matches={lookup.matches}
              onSelect={lookup.applyMatch}
            />
          </RevealedView>
        )}
        {duplicateProperty && (
          <WarningBanner
            message={`${duplicateProperty.name} already has this address.`}
          />
        )}
      </View>
      <FieldRow weights={[8, 5]}>
        <PropertyTextField
          name="city"
          nextName="postcode"
          label="City"
          autoCapitalize="words"
        />
        <PropertyTextField
          name="postcode"
          nextName="latitude"
          label="Postcode"
          autoCapitalize="characters"
        />
      </FieldRow>
    </>
  );
}
