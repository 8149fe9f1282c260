import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ErrorState } from './ErrorState';

/** Resetting the boundary mounts the navigator again, which opens on My Worlds. */
export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ErrorState
      title="Something broke"
      message="This screen ran into a problem. Your worlds and your edits are kept."
      action={{ label: 'Back to My Worlds', onPress: () => resetErrorBoundary() }}
    />
  );
}
