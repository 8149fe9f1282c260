import { useEffect, useState } from 'react';
import { useEditorStore, useProjectsStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { describeError } from '../../store/errorMessages';
import { playHaptic } from '../../utils/haptics';
import { listKingdomProblems, type KingdomProblem } from '../../world/kingdoms/kingdomProblems';
import { describePlayedWorldLosses } from '../../world/saveFormat/playedWorldLosses';
import { runTask } from '../../world/task';

interface CheckResult {
  readonly runNumber: number;
  readonly problems: KingdomProblem[];
  /** What the edits remove from a played world. Losses do not block an install. */
  readonly losses: string[];
  readonly checkErrorMessage?: string;
}

export interface InstallCheck extends Omit<CheckResult, 'runNumber'> {
  readonly isRunning: boolean;
  readonly isPassed: boolean;
  readonly fixErrorMessage?: string;
  readonly fixProblem: (problem: KingdomProblem) => void;
  readonly repeatCheck: () => void;
}

const EMPTY_RESULT: CheckResult = { runNumber: 0, problems: [], losses: [] };

/** Checks the latest revision of a project, which need not be open in the editor. */
export function useInstallCheck(projectId: string): InstallCheck {
  const library = useProjectsStore((state) => state.library);
  const updateProjectDetails = useEditorStore((state) => state.updateProjectDetails);
  const [runNumber, setRunNumber] = useState(1);
  const [result, setResult] = useState(EMPTY_RESULT);
  const { isBusy, errorMessage, runAction } = useAsyncAction();

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    async function checkProject(): Promise<CheckResult> {
      const project = await library.openProject(projectId);
      const losses = await runTask(describePlayedWorldLosses(project), { signal });
      return { runNumber, problems: listKingdomProblems(project), losses };
    }
    void checkProject()
      .catch((error: unknown) => ({
        ...EMPTY_RESULT,
        runNumber,
        checkErrorMessage: describeError(error),
      }))
      .then((newResult) => {
        if (!signal.aborted) {
          setResult(newResult);
        }
      });
    return () => abortController.abort();
  }, [library, projectId, runNumber]);

  const isRunning = isBusy || result.runNumber !== runNumber;
  const repeatCheck = (): void => setRunNumber((previousNumber) => previousNumber + 1);
  return {
    ...result,
    isRunning,
    isPassed: !isRunning && result.problems.length === 0 && result.checkErrorMessage === undefined,
    fixErrorMessage: errorMessage,
    repeatCheck,
    fixProblem: ({ fix }) =>
      runAction(async () => {
        await updateProjectDetails(projectId, () => fix);
        playHaptic('success');
        repeatCheck();
      }),
  };
}
