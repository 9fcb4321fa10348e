import type { WasteItem } from '@waste/core/api/waste-items';
import { CATEGORY_COLOURS, type Category } from '@waste/core/bins/category';
import { adviceFor, type Advice } from '@waste/core/sorting/advice';
import { useActiveAddress } from '@/store/addresses';
import { useToday } from '@/store/today';

interface Look {
  category: Category;
  colour: string;
}

export const usualLook = (category: Category): Look => ({ category, colour: CATEGORY_COLOURS[category] });

/** The advice for the active address, with the look of the resident's own bin where they have one. */
export function useAdvice(item: WasteItem): Advice & { look: Look } {
  const advice = adviceFor(item, useActiveAddress(), useToday());
  return { ...advice, look: advice.next?.bin ?? usualLook(advice.category) };
}
