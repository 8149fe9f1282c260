import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { RootNavigation } from '../../navigation/routes';
import type { ProjectSummary } from '../../world/project/worldProject';
import { ActionRow } from '../common/ActionRow';
import { RowList } from '../common/RowList';

/** Leads to the world of a challenge that has ended. */
export function EarlierWorldRow({ summary }: { summary: ProjectSummary }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <RowList>
      <ActionRow
        title={summary.name}
        caption="Its challenge has ended. Open it to keep it or use it for today."
        icon="history"
        onPress={() => navigation.navigate('Editor', { projectId: summary.id })}
      />
    </RowList>
  );
}
