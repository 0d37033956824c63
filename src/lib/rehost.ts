/** With a base, `https://HOST/PATH` becomes `BASE/HOST/PATH`. */
export function rehost(url: string, base: string | undefined): string {
  const root = base?.trim().replace(/\/+$/, '');
  return root ? url.replace(/^https:\//, () => root) : url;
}
