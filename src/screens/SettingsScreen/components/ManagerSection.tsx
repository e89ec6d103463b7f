import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {isManagerAtom} from '@/atoms/session';
import {Section} from '@/components/Section';

import {ManagerMenu} from './ManagerMenu';
import {ManagerUnlockForm} from './ManagerUnlockForm';

export function ManagerSection(): ReactElement {
  const isManager = useAtomValue(isManagerAtom);
  return (
    <Section title="Manager tools">
      {isManager ? <ManagerMenu /> : <ManagerUnlockForm />}
    </Section>
  );
}
