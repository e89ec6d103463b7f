import Mic from 'lucide-react-native/icons/mic';
import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactElement, useCallback, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {match} from 'ts-pattern';

import {Sheet} from '@/components/Sheet';
import type {StackScreenProps} from '@/navigation/routes';

import {CandidateList} from './components/CandidateList';
import {FailureNotice} from './components/FailureNotice';
import {ListeningView} from './components/ListeningView';
import {VoiceNotice} from './components/VoiceNotice';
import {useVoiceSearch} from './hooks/useVoiceSearch';

export function VoiceSearchScreen({
  navigation,
}: StackScreenProps<'VoiceSearch'>): ReactElement {
  const {state, startSearch, acceptDisclosure} = useVoiceSearch();

  const openProperty = useCallback(
    (propertyId: string) => navigation.replace('PropertyDetail', {propertyId}),
    [navigation],
  );

  useEffect(() => {
    if (state.step === 'matched' && state.match.kind === 'direct') {
      AccessibilityInfo.announceForAccessibility(
        `Opening ${state.match.property.name}`,
      );
      openProperty(state.match.property.id);
    }
  }, [state, openProperty]);

  return (
    <Sheet>
      {match(state)
        .with({step: 'starting'}, () => <ListeningView transcript={null} />)
        .with(
          {step: 'listening'},
          {step: 'matched', match: {kind: 'direct'}},
          ({transcript}) => <ListeningView transcript={transcript} />,
        )
        .with({step: 'disclosure'}, () => (
          <VoiceNotice
            icon={Mic}
            tone="primary"
            title="Find a property by voice"
            message="Gatebook needs the microphone and speech recognition. Speech is recognised on this phone when it can be. Otherwise Apple or Google processes the audio."
            action={{label: 'Continue', onPress: acceptDisclosure}}
          />
        ))
        .with(
          {step: 'matched', match: {kind: 'candidates'}},
          ({transcript, match: {properties}}) => (
            <CandidateList
              transcript={transcript}
              candidates={properties}
              onSelect={openProperty}
              onRetry={startSearch}
            />
          ),
        )
        .with({step: 'matched', match: {kind: 'none'}}, ({transcript}) => (
          <VoiceNotice
            icon={SearchX}
            title={`No property found for '${transcript}'`}
            message="Try the house number and street, or the property name."
            action={{label: 'Try again', icon: Mic, onPress: startSearch}}
          />
        ))
        .with({step: 'failed'}, ({failure}) => (
          <FailureNotice failure={failure} onRetry={startSearch} />
        ))
        .exhaustive()}
    </Sheet>
  );
}
