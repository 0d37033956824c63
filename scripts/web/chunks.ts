/**
 * The scripts that a file under src/app needs. Expo writes them nowhere but in the entry bundle, whose
 * route table is one line that ends in its dependency map.
 */
export function chunksOf(entryBundle: string, routeFile: string): string[] {
  const key = `"./${routeFile}":`;
  const table = entryBundle.split('\n').find((line) => line.includes(key)) ?? '';
  const slot = /\[(\d+)\],\w+\.paths/.exec(table.slice(table.indexOf(key)))?.[1];
  const map = /,(\{"0":.*\})\);$/.exec(table)?.[1];
  const dependencies = JSON.parse(map ?? '{}');
  const chunks: unknown = dependencies.paths?.[dependencies[slot ?? '']];
  if (!Array.isArray(chunks)) throw new Error(`The entry bundle names no chunks for ${routeFile}`);
  return chunks;
}
