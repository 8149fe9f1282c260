import { getStepByteCount, type UndoStep } from './undoStep';

const MAXIMUM_UNDO_STEP_COUNT = 100;
/** Enough for 100 steps that each change every cell of the game's largest standard map. */
const MAXIMUM_BYTE_COUNT = 270_000_000;

export class UndoHistory {
  private readonly undoSteps: UndoStep[] = [];
  private redoSteps: UndoStep[] = [];

  get canUndo(): boolean {
    return this.undoSteps.length > 0;
  }

  get canRedo(): boolean {
    return this.redoSteps.length > 0;
  }

  recordStep(step: UndoStep): void {
    this.undoSteps.push(step);
    this.redoSteps = [];
    while (
      this.undoSteps.length > MAXIMUM_UNDO_STEP_COUNT ||
      this.countBytes() > MAXIMUM_BYTE_COUNT
    ) {
      this.undoSteps.shift();
    }
  }

  takeUndoStep(): UndoStep | undefined {
    return moveLastStep(this.undoSteps, this.redoSteps);
  }

  takeRedoStep(): UndoStep | undefined {
    return moveLastStep(this.redoSteps, this.undoSteps);
  }

  private countBytes(): number {
    return this.undoSteps.reduce((byteCount, step) => byteCount + getStepByteCount(step), 0);
  }
}

function moveLastStep(source: UndoStep[], destination: UndoStep[]): UndoStep | undefined {
  const step = source.pop();
  if (step) {
    destination.push(step);
  }
  return step;
}
