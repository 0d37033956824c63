// Prints a pin to paste into a pins.json: npm run content:pin -- NAME BASE_URL FILE...
import { sourceSettings } from './settings';
import { createSources, sha256, type Pin } from './sources';

async function main([name, base, ...files]: string[]): Promise<void> {
  if (!name || !base || files.length === 0) throw new Error('Usage: content:pin NAME BASE_URL FILE...');
  const sources = createSources(sourceSettings);
  const pin: Pin = { name, base, files: {} };
  for (const file of files) {
    const bytes = await sources.fetch(base + file);
    pin.files[file] = { size: bytes.length, sha256: sha256(bytes) };
  }
  console.log(JSON.stringify(pin));
}

void main(process.argv.slice(2));
