// The stand-in file systems are flat maps from path to content, in which a directory is only a path prefix.

export function isDescendantPath(path: string, directoryPath: string): boolean {
  return path.startsWith(`${directoryPath}/`);
}

export function listChildNames(paths: string[], directoryPath: string): string[] {
  const names = paths
    .filter((path) => isDescendantPath(path, directoryPath))
    .map((path) => path.slice(directoryPath.length + 1).replace(/\/.*/, ''));
  return [...new Set(names)];
}
