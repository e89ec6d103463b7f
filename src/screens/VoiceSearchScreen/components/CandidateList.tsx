import Mic from 'lucide-react-native/icons/mic';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Property} from '@/api/types';
import {Button} from '@/components/Button';
import {PropertyRow} from '@/components/PropertyRow';
import {SheetHeader} from '@/components/SheetHeader';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {formatCount} from '@/utils/formatCount';

interface CandidateListProps {
  transcript: string;
  candidates: readonly Property[];
  onSelect(propertyId: string): void;
  onRetry(): void;
}

export function CandidateList({
  transcript,
  candidates,
  onSelect,
  onRetry,
}: CandidateListProps): ReactElement {
  useAnnouncement(
    formatCount(candidates.length, 'possible match', 'possible matches'),
  );

  return (
    <>
      <SheetHeader
        title={candidates.length === 1 ? 'Is it this one?' : 'Which one?'}
        subtitle={`You said “${transcript}”`}
      />
      <View className="-mt-1">
        {candidates.map(property => (
          <PropertyRow
            key={property.id}
            property={property}
            onPress={onSelect}
          />
        ))}
      </View>
      <Button
        variant="secondary"
        label="Try again"
        icon={Mic}
        onPress={onRetry}
      />
    </>
  );
}
