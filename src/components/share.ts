import { currentLocale } from '@/locales';
import { copyText, shareText } from '@/platform/share';

import { notify } from './toast';

function report(outcome: Promise<'shared' | 'copied' | void>): void {
  const { common } = currentLocale();
  outcome.then(
    (result) => result !== 'shared' && notify(common.copied),
    () => notify(common.shareFailed),
  );
}

export function share(text: string): void {
  report(shareText(text));
}

export function copy(text: string): void {
  report(copyText(text));
}
