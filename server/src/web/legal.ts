import { readFileSync } from 'node:fs';
import type { LegalTexts } from '@waste/core/api/legal';
import type { Api } from '../http/api.ts';
import type { Settings } from '../settings.ts';

const textOf = (path?: string): string | null => (path ? readFileSync(path, 'utf8').trim() : null);

export function legalRoute(api: Api, { WASTE_PRIVACY_FILE, WASTE_IMPRINT_FILE }: Settings): void {
  const texts: LegalTexts = { privacy: textOf(WASTE_PRIVACY_FILE), imprint: textOf(WASTE_IMPRINT_FILE) };
  api.get('/api/legal', { schema: { summary: "The operator's privacy notice and Impressum" } }, () => texts);
}
