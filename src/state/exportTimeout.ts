/** The limit for one native call: the copy of one photo, or the printing of one PDF. */
export const EXPORT_STEP_TIMEOUT_MS = 60_000;

export class ExportTimeoutError extends Error {
  constructor() {
    super(`An export step did not settle within ${EXPORT_STEP_TIMEOUT_MS} ms`);
  }
}

/** Returns the result of `step`, or rejects with `ExportTimeoutError`. The native call cannot be cancelled. */
export function applyExportTimeout<Result>(step: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ExportTimeoutError()), EXPORT_STEP_TIMEOUT_MS);
    step.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
