const LANES = 6;

/** Why an address is dead, or null if it answers. A live stream never ends, so only the headers are awaited. */
async function probe(url: string, patienceMs: number): Promise<string | null> {
  try {
    const response = await fetch(url, {
      headers: { range: 'bytes=0-0' },
      signal: AbortSignal.timeout(patienceMs),
    });
    await response.body?.cancel();
    if (!response.ok) return `status ${response.status}`;
    return response.headers.get('content-type')?.startsWith('text/html') ? 'a web page, not the file' : null;
  } catch {
    return 'no answer';
  }
}

export async function findDead(urls: string[], patienceMs: number): Promise<Map<string, string>> {
  const dead = new Map<string, string>();
  const queue = new Set(urls).values();
  const lane = async (): Promise<void> => {
    for (const url of queue) {
      const reason = await probe(url, patienceMs);
      if (reason) dead.set(url, reason);
    }
  };
  await Promise.all(Array.from({ length: LANES }, lane));
  return dead;
}
