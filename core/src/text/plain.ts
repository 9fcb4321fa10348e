import { decodeHTML } from 'entities/decode';

/** A publisher's text without HTML tags, entities and control characters. Line breaks stay. */
export const plainText = (text: string): string =>
  decodeHTML(text.replace(/<(?:br|\/p|\/div|\/li)\s*\/?>/gi, '\n').replace(/<\/?[a-z][^<>]*>/gi, ''))
    .normalize('NFC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/(?:[^\S\n]|[^\P{Cc}\n])+/gu, ' ')
    .trim();
