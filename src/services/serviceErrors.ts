export class StorageFullError extends Error {
  constructor(path: string, options?: ErrorOptions) {
    super(`Not enough free storage to write "${path}"`, options);
  }
}

export class PermissionDeniedError extends Error {
  constructor(permission: string) {
    super(`Permission ${permission} was denied`);
  }
}
