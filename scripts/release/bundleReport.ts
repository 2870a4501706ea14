import {
  eachMapping,
  originalPositionFor,
  type TraceMap,
} from '@jridgewell/trace-mapping';

const developmentDirectories = ['dev/', 'e2e/', 'scripts/'];

/** `sources` are paths relative to the repository root. */
export function listDevelopmentSources(sources: string[]): string[] {
  return sources.filter(source =>
    developmentDirectories.some(directory => source.startsWith(directory)),
  );
}

export function getPackageName(source: string): string {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? '(app)';
}

/**
 * Sums instruction bytes by package. In the map from hermesc, a generated column is
 * a bytecode offset, so each mapping covers the bytes up to the next one.
 */
export function sumBytecodeByPackage(
  bytecodeMap: TraceMap,
  bundleMap: TraceMap,
) {
  const bytesByPackage = new Map<string, number>();
  let previous = {offset: 0, packageName: '(runtime)'};

  eachMapping(
    bytecodeMap,
    ({generatedColumn, originalLine, originalColumn}) => {
      const bytes = bytesByPackage.get(previous.packageName) ?? 0;
      bytesByPackage.set(
        previous.packageName,
        bytes + generatedColumn - previous.offset,
      );
      const source =
        originalLine &&
        originalPositionFor(bundleMap, {
          line: originalLine,
          column: originalColumn,
        }).source;
      previous = {
        offset: generatedColumn,
        packageName: source ? getPackageName(source) : '(runtime)',
      };
    },
  );
  return bytesByPackage;
}
