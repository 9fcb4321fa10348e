import { parse, type HTMLElement } from 'node-html-parser';
import type { Reply } from '../http/reply.ts';
import { tidy } from '../matching/entry.ts';
import { expected } from './stops.ts';

export interface Option {
  value: string;
  label: string;
}

export const htmlOf = (reply: Reply | string): HTMLElement =>
  parse(typeof reply === 'string' ? reply : reply.text());

/** An element's text with entities decoded and white space collapsed. */
export const textOf = (element: HTMLElement | null | undefined): string => tidy(element?.text ?? '');

/** The hidden fields, which a form session expects back. */
export const hiddenFields = (page: HTMLElement): Record<string, string> =>
  Object.fromEntries(
    page
      .querySelectorAll('input[name]')
      .filter((input) => input.getAttribute('type')?.toLowerCase() === 'hidden')
      .map((input) => [input.getAttribute('name'), input.getAttribute('value') ?? '']),
  );

/** The options of the select or datalist with this name or id, without "Bitte wählen". */
export function optionsOf(page: HTMLElement, name: string): Option[] {
  const list = page
    .querySelectorAll('select, datalist')
    .find((element) => element.getAttribute('name') === name || element.id === name);
  return (list?.querySelectorAll('option') ?? [])
    .map((option) => {
      const value = option.getAttribute('value') ?? textOf(option);
      return { value, label: textOf(option) || tidy(value) };
    })
    .filter(({ value, label }) => value.trim() !== '' && !/^\W*bitte\b|(aus|\b)wählen\W*$/i.test(label));
}

/** The absolute address in an element's `href` or `action`. */
export function linkIn(reply: Reply, selector: string): string {
  const element = expected(htmlOf(reply).querySelector(selector), selector);
  return new URL(element.getAttribute('href') ?? element.getAttribute('action') ?? '', reply.url).href;
}
