import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

/** Reads the member names of an interface in domain/, which do not exist at run time. */
export function getInterfaceKeys(fileName: string, interfaceName: string) {
  const sourceText = readFileSync(join(__dirname, '../../domain', fileName), 'utf8');
  const sourceFile = ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest);
  return sourceFile.statements
    .filter(ts.isInterfaceDeclaration)
    .filter((declaration) => declaration.name.text === interfaceName)
    .flatMap((declaration) =>
      declaration.members.map((member) => member.name?.getText(sourceFile)),
    );
}
