import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';

import { listSourceFiles, readTextFile } from './project';
import { runCheck } from './runCheck';

const FILE_EXTENSIONS = { swift: '.swift', kotlin: '.kt' };

/** The parser represents a missing delimiter as an empty leaf, not as an ERROR node. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node] : node.children().flatMap(findSyntaxErrors);
}

/** Parses every Swift and Kotlin source file. Types and API names are not checked. */
export function checkSyntax(sourceDirectory: string): void {
  registerDynamicLanguage({ swift, kotlin });
  const sourceFiles = listSourceFiles(sourceDirectory);
  for (const [language, extension] of Object.entries(FILE_EXTENSIONS)) {
    const files = sourceFiles.filter((file) => file.endsWith(extension));
    runCheck(`Syntax: ${files.length} ${extension} files parse`, () => {
      const errorLocations = files.flatMap((file) => {
        const errors = findSyntaxErrors(parse(language, readTextFile(sourceDirectory, file)).root());
        return errors.map((node) => `${file}:${node.range().start.line + 1}`);
      });
      assert.notEqual(files.length, 0);
      assert.deepEqual(errorLocations, []);
    });
  }
}
