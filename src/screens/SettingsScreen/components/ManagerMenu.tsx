import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import type {ReactElement} from 'react';

import {Icon} from '@/components/Icon';
import {MenuGroup} from '@/components/MenuGroup';
import {MenuRow} from '@/components/MenuRow';

const CHEVRON = <Icon icon={ChevronRight} color="foregroundSecondary" />;

export function ManagerMenu(): ReactElement {
  const navigation = useNavigation();
  return (
    <MenuGroup>
      <MenuRow
        icon={Plus}
        label="Add property"
        trailing={CHEVRON}
        onPress={() => navigation.navigate('PropertyEditor', {})}
      />
      <MenuRow
        icon={Store}
        label="Store settings"
        trailing={CHEVRON}
        onPress={() => navigation.navigate('StoreSettings')}
      />
    </MenuGroup>
  );
}
