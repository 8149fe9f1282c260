import type { ReactElement } from 'react';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { StateSymbol } from './StateSymbol';

export function ErrorState(props: Omit<EmptyStateProps, 'illustration'>): ReactElement {
  const illustration = <StateSymbol icon="map-marker-alert-outline" color="danger" />;
  return <EmptyState {...props} illustration={illustration} />;
}
