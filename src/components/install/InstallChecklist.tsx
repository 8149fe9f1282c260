import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { RowList } from '../common/RowList';
import { Section } from '../common/Section';
import type { InstallCheck } from './useInstallCheck';

interface ChecklistRowProps {
  icon: IconName;
  color: ColorName;
  text: string;
  children?: ReactNode;
}

function ChecklistRow({ icon, color, text, children }: ChecklistRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} size={20} />
      <View style={styles.body}>
        <AppText>{text}</AppText>
        {children}
      </View>
    </View>
  );
}

export function InstallChecklist({ check }: { check: InstallCheck }): ReactElement {
  const { problems, losses, checkErrorMessage, fixErrorMessage } = check;
  return (
    <>
      {checkErrorMessage !== undefined && (
        <Banner
          tone="danger"
          title="The world could not be checked"
          text={checkErrorMessage}
          action={{ label: 'Retry', onPress: check.repeatCheck }}
        />
      )}
      {problems.length > 0 && (
        <Section title="Fix before you install">
          {fixErrorMessage !== undefined && (
            <Banner tone="danger" title="The fix was not saved" text={fixErrorMessage} />
          )}
          <RowList>
            {problems.map((problem) => (
              <ChecklistRow
                key={problem.id}
                icon="close-circle"
                color="danger"
                text={problem.message}
              >
                <Button
                  label={problem.fixLabel}
                  variant="secondary"
                  icon="auto-fix"
                  isCompact
                  disabled={check.isRunning}
                  onPress={() => check.fixProblem(problem)}
                  style={styles.fixButton}
                />
              </ChecklistRow>
            ))}
          </RowList>
        </Section>
      )}
      {losses.length > 0 && (
        <Section title="What your edits do to this world">
          <RowList>
            {losses.map((loss) => (
              <ChecklistRow key={loss} icon="alert-outline" color="accent" text={loss} />
            ))}
          </RowList>
          <AppText variant="caption" color="textSecondary">
            You can install it like this, or go back and change the map.
          </AppText>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  body: { flex: 1, gap: spacing.sm },
  fixButton: { alignSelf: 'flex-start' },
});
