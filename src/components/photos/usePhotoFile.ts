import { useMemo, useState } from 'react';

import { useServices } from '../../hooks/useAppState';

export interface PhotoFile {
  /** Null when the file is missing or has failed to decode. */
  uri: string | null;
  markFailed: () => void;
}

export function usePhotoFile(fileName: string): PhotoFile {
  const { files } = useServices();
  const [failedFileName, setFailedFileName] = useState<string>();
  const uri = useMemo(
    () => (files.hasFile('photos', fileName) ? files.getUri('photos', fileName) : null),
    [files, fileName],
  );
  return { uri: failedFileName === fileName ? null : uri, markFailed: () => setFailedFileName(fileName) };
}
