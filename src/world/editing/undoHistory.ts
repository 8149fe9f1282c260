import type { UndoStep } from './undoStep';

const MAXIMUM_UNDO_STEP_COUNT = 100;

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
    if (this.undoSteps.length > MAXIMUM_UNDO_STEP_COUNT) {
      this.undoSteps.shift();
    }
  }

  takeUndoStep(): UndoStep | undefined {
    return moveLastStep(this.undoSteps, this.redoSteps);
  }

  takeRedoStep(): UndoStep | undefined {
    return moveLastStep(this.redoSteps, this.undoSteps);
  }
}

function moveLastStep(source: UndoStep[], destination: UndoStep[]): UndoStep | undefined {
  const step = source.pop();
  if (step) {
    destination.push(step);
  }
  return step;
}
