import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';

import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {MenuGroup} from '@/components/MenuGroup';
import {MenuRow} from '@/components/MenuRow';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {AddressMatch} from '@/search/lookUpAddress';
import {formatAddress} from '@/utils/formatAddress';

interface LookupResultProps {
  matches: AddressMatch[];
  onSelect(match: AddressMatch): void;
}

function describeMatches(matches: AddressMatch[]): string {
  const [firstMatch] = matches;
  if (firstMatch === undefined) {
    return 'Address not found. Place the pin yourself, or enter its coordinates.';
  }
  return matches.length === 1
    ? `Found ${formatAddress(firstMatch)}`
    : `${matches.length} addresses match. Choose one.`;
}

export function LookupResult({
  matches,
  onSelect,
}: LookupResultProps): ReactElement {
  const message = describeMatches(matches);
  useAnnouncement(message);

  if (matches.length === 0) {
    return <Banner tone="warning" icon={SearchX} message={message} />;
  }
  if (matches.length === 1) {
    return <Banner tone="success" icon={CircleCheck} message={message} />;
  }
  return (
    <>
      <AppText variant="secondary">{message}</AppText>
      <MenuGroup>
        {matches.map((match, index) => (
          <MenuRow
            key={index}
            icon={MapPin}
            tone="primary"
            label={formatAddress(match)}
            onPress={() => onSelect(match)}
          />
        ))}
      </MenuGroup>
    </>
  );
}
