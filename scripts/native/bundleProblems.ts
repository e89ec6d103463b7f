const MAX_APP_BYTE_COUNT = 4_500_000;

export interface ReleaseBundle {
  javaScript: string;
  /** The bundled modules, relative to the repository root. */
  modulePaths: string[];
  /** The size of the bytecode, less the address index. */
  appByteCount: number;
}

export function findBundleProblems(
  bundle: ReleaseBundle,
  testLogins: readonly string[],
): string[] {
  const problems: string[] = [];
  if (bundle.appByteCount > MAX_APP_BYTE_COUNT) {
    problems.push(
      `the bytecode must be at most ${MAX_APP_BYTE_COUNT} bytes without the address index, got ${bundle.appByteCount}`,
    );
  }
  // Guards the next check, which would pass on paths that have another base directory.
  if (!bundle.modulePaths.includes('index.js')) {
    problems.push('the source map does not list index.js');
  }
  for (const modulePath of bundle.modulePaths) {
    if (modulePath.startsWith('dev/')) {
      problems.push(`the bundle includes ${modulePath}`);
    }
  }
  // Access codes are case-insensitive.
  const upperCaseJavaScript = bundle.javaScript.toUpperCase();
  for (const login of testLogins) {
    if (upperCaseJavaScript.includes(login.toUpperCase())) {
      problems.push(`the bundle includes the test login ${login}`);
    }
  }
  return problems;
}
