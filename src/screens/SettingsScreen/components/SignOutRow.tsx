import {useAtomValue} from 'jotai';
import LogOut from 'lucide-react-native/icons/log-out';
import type {ReactElement} from 'react';

import {unsentEditCountAtom} from '@/atoms/pendingEdits';
import {MenuGroup} from '@/components/MenuGroup';
import {MenuRow} from '@/components/MenuRow';
import {useConfirmation} from '@/hooks/useConfirmation';
import {useRuntime} from '@/hooks/useRuntime';
import {formatCount} from '@/utils/formatCount';

const SIGN_OUT_NOTICE =
  "Your store's codes and maps are removed from this phone. You'll need the access code to get back in.";

export function SignOutRow(): ReactElement {
  const {session} = useRuntime();
  const requestConfirmation = useConfirmation();
  const unsentEditCount = useAtomValue(unsentEditCountAtom);

  const confirmSignOut = async (): Promise<void> => {
    const unsentWarning = `${formatCount(unsentEditCount, "gate code change hasn't", "gate code changes haven't")} been sent and will be lost.`;
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message:
        unsentEditCount > 0
          ? `${unsentWarning} ${SIGN_OUT_NOTICE}`
          : SIGN_OUT_NOTICE,
      confirmLabel: unsentEditCount > 0 ? 'Sign out anyway' : 'Sign out',
    });
    if (isConfirmed) {
      await session.signOut();
    }
  };

  return (
    <MenuGroup>
      <MenuRow
        icon={LogOut}
        label="Sign out"
        tone="danger"
        onPress={confirmSignOut}
      />
    </MenuGroup>
  );
}
