/** `GET /api/legal`. Plain text in the operator's own words, or null where none is set. */
export interface LegalTexts {
  privacy: string | null;
  imprint: string | null;
}
