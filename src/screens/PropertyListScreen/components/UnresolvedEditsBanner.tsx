import {useAtomValue} from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';

import {isEditUnresolved, pendingEditsAtom} from '@/atoms/pendingEdits';
import {Banner} from '@/components/Banner';
import {formatCount} from '@/utils/formatCount';

interface UnresolvedEditsBannerProps {
  onReview(propertyId: string): void;
}

/** Shown while any edit is in conflict or failed. */
export function UnresolvedEditsBanner({
  onReview,
}: UnresolvedEditsBannerProps): ReactElement | null {
  const unresolvedEdits = Object.values(useAtomValue(pendingEditsAtom)).filter(
    isEditUnresolved,
  );
  const [firstEdit] = unresolvedEdits;

  if (firstEdit === undefined) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      message={`${formatCount(unresolvedEdits.length, 'gate code change needs', 'gate code changes need')} your attention.`}
      action={{label: 'Review', onPress: () => onReview(firstEdit.propertyId)}}
    />
  );
}
