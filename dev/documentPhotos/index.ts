import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { EmbeddedImages } from '../../src/documents/content';

const IMAGE_SIZES = {
  'roof-edge.jpg': { width: 800, height: 600 },
  'guardrail.jpg': { width: 800, height: 600 },
  'scaffold.jpg': { width: 600, height: 800 },
};

/** Returns the JPEG files of this directory as the printing service would embed them. Runs only in Node. */
export function readSampleImages(): EmbeddedImages {
  return new Map(
    Object.entries(IMAGE_SIZES).map(([fileName, size]) => {
      const base64 = readFileSync(path.join(__dirname, fileName), 'base64');
      return [fileName, { dataUri: `data:image/jpeg;base64,${base64}`, ...size }];
    }),
  );
}
