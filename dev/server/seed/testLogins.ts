export const CREATOR_NAMES = [
  'Coral',
  'Ember',
  'Quill',
  'Old Cartographer',
  'Nova',
  'Tidewalker',
] as const;
export const MODERATOR_NAME = 'Dev Moderator';

/** Returns the device ID that signs in as a seeded creator. */
export function getTestDeviceId(name: string): string {
  return `terraquill-development-test-login-${name.toLowerCase().replaceAll(' ', '-')}`;
}
