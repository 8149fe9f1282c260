import type { ReactElement } from 'react';
import { WorldDetail } from '../components/community/WorldDetail';
import type { RootScreenProps } from '../navigation/routes';

/** Opens from a link. A second link changes the parameters of this same screen. */
export function SharedWorldScreen({ route }: RootScreenProps<'SharedWorld'>): ReactElement {
  const { code } = route.params;
  return <WorldDetail key={code} address={{ code }} />;
}
