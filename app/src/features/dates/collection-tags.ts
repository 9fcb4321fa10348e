import { formatShortDay } from '@waste/core/days/format';
import type { ScheduledCollection } from '@waste/core/schedule/schedule';
import type { Translator } from '@waste/core/texts/translate';
import type { TagProps } from '@/ui/Tag';

/** Everything that makes a date less than plain. */
export function collectionTags(
  { shiftedFrom, editedFrom, holiday, uncertain, unconfirmed }: ScheduledCollection,
  t: Translator,
): TagProps[] {
  const tags: TagProps[] = [];
  if (shiftedFrom) tags.push({ label: t('collection.movedFrom', { date: formatShortDay(shiftedFrom, t) }) });
  if (editedFrom) tags.push({ label: t('collection.editedFrom', { date: formatShortDay(editedFrom, t) }) });
  if (holiday) tags.push({ label: t('collection.holiday'), tone: 'warning' });
  if (uncertain) tags.push({ label: t('collection.uncertain'), tone: 'warning' });
  if (unconfirmed) tags.push({ label: t('collection.unconfirmed'), tone: 'warning' });
  return tags;
}

/** "Hinbringen: Marktplatz, 09:00–11:00" */
export const stopOf = (
  { place, time }: { place?: string; time?: string },
  t: Translator,
): string | undefined =>
  place ? t('collection.bring', { where: [place, time].filter(Boolean).join(', ') }) : time;
