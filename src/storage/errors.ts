export class UnsupportedFormatError extends Error {
  constructor(storedVersion: string | null) {
    super(`Stored format version ${storedVersion} is not supported`);
  }
}

export class UnreadableKeyError extends Error {
  constructor(key: string) {
    super(`key ${key} could not be read and must not be overwritten`);
  }
}

export class ValueTooLargeError extends Error {
  constructor(key: string, byteCount: number, maxByteCount: number) {
    super(`The value of key ${key} has ${byteCount} bytes; the limit is ${maxByteCount}`);
  }
}
