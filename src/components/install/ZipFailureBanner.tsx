import type { ReactElement } from 'react';
import { StorageFullError } from '../../services/serviceErrors';
import { describeError } from '../../store/errorMessages';
import type { ZipFailure } from '../../store/installStore';
import { Banner } from '../common/Banner';

interface ZipFailureBannerProps {
  failure: ZipFailure;
  onShare: () => void;
}

export function ZipFailureBanner({
  failure: { destination, error },
  onShare,
}: ZipFailureBannerProps): ReactElement {
  // Sharing writes the zip to the cache first, so it is no alternative when the storage is full.
  const isShareOffered = destination === 'downloads' && !(error instanceof StorageFullError);
  return (
    <Banner
      tone="danger"
      title={destination === 'downloads' ? 'The zip was not saved' : 'The zip was not shared'}
      text={describeError(error)}
      action={isShareOffered ? { label: 'Share', onPress: onShare } : undefined}
    />
  );
}
