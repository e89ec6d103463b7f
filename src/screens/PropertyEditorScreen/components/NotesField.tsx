import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {mergeClasses} from '@/theme/mergeClasses';
import {countCharacters} from '@/utils/countCharacters';

import type {PropertyFormValues} from '../form/propertyFormValues';
import {MAX_LENGTHS} from '../form/validatePropertyForm';
import {PropertyTextField} from './PropertyTextField';

export function NotesField(): ReactElement {
  const characterCount = countCharacters(
    useWatch<PropertyFormValues, 'notes'>({name: 'notes'}),
  );

  return (
    <View className="gap-2">
      <View className="flex-row justify-between">
        <AppText variant="caption" aria-hidden>
          Notes
        </AppText>
        <AppText
          variant="secondary"
          aria-label={`${characterCount} of ${MAX_LENGTHS.notes} characters`}
          className={mergeClasses(
            characterCount > MAX_LENGTHS.notes &&
              'font-inter-semibold text-danger-text',
          )}>
          {characterCount} / {MAX_LENGTHS.notes}
        </AppText>
      </View>
      <PropertyTextField
        name="notes"
        label="Notes"
        isLabelHidden
        placeholder="Leasing office, building layout, where to park"
        multiline
        autoCorrect
        textAlignVertical="top"
        className="h-36 py-3.5 leading-6"
      />
    </View>
  );
}
